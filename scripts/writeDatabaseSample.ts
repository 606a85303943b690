// Writes the populated sample of the current database format, which later migrations are held to.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { backUp } from '../server/src/backup/commands';
import { FORMAT_VERSION } from '../server/src/db/format';
import { serve } from '../server/src/serve';
import { readSettings } from '../server/src/settings';
import { PASSWORD, signUpAt } from '../server/src/testing/apiUser';
import { furnishAccount } from '../server/src/testing/furnishAccount';
import { fillDemo } from './demo/fillDemo';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'planner-sample-'));
const settings = readSettings({
  DATA_DIR,
  PORT: '0',
  SECRET_KEY: 'a sample key that protects nothing',
});

const { url, stop } = await serve(settings);
await fillDemo(url, { password: PASSWORD });
await furnishAccount((fields) => signUpAt(url, fields), 'Sample');
await stop();
console.log(await backUp(settings, `server/samples/format-${FORMAT_VERSION}.jsonl.gz`));
rmSync(DATA_DIR, { recursive: true });
