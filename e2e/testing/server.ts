import { fileURLToPath } from 'node:url';

export const PORT = process.env.E2E_PORT ?? '3100';
export const SERVER_URL = `http://127.0.0.1:${PORT}`;

/** Inside the results folder, which Playwright empties before each run. */
export const DATA_DIR = fileURLToPath(new URL('../../test-results/data', import.meta.url));
