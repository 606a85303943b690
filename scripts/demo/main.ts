import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { serve } from '../../server/src/serve';
import { readSettings } from '../../server/src/settings';
import { stopOnSignal } from '../../server/src/stopOnSignal';
import { DEMO_LOGIN, fillDemo } from './fillDemo';

const DATA_DIR = '.data-demo';
const FILLED = join(DATA_DIR, 'filled');

const isFilled = existsSync(FILLED);
if (!isFilled) rmSync(DATA_DIR, { recursive: true, force: true });

// No other setting is passed on, so the demo can never touch a real database or mail server.
const { HOST, PORT } = process.env;
const server = await serve(readSettings({ HOST, PORT, DATA_DIR }));
stopOnSignal(server.stop);

if (!isFilled) {
  console.log('Filling the demo account…');
  await fillDemo(server.url, { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  writeFileSync(FILLED, '');
}
console.log(`
The demo is running at ${server.url}
  Email:    ${DEMO_LOGIN.email}
  Password: ${DEMO_LOGIN.password}
Delete ${DATA_DIR} to start again with fresh data.`);
