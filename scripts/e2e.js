import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { installedChromium } from './chromium.js';
import { run } from './run.js';

if (!installedChromium) run('Getting a browser', 'playwright install --only-shell chromium');

const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(process.execPath, [playwright, 'test', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
process.exit(status ?? 1);
