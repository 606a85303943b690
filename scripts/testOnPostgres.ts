import { spawnSync } from 'node:child_process';

import { takePostgres } from '../server/src/testing/localPostgres';

const postgres = await takePostgres();
// Ctrl+C ends the tests; this process stays to stop the database.
process.on('SIGINT', () => undefined);
const { status } = spawnSync('vitest run server/src faults/postgres', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.release();
process.exit(status ?? 1);
