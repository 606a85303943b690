import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const folder = process.env.CASES_DIR
  ? resolve(process.env.INIT_CWD ?? '.', process.env.CASES_DIR)
  : import.meta.dirname;

/** The cases of one file. A `CASES_DIR` folder need not hold every file. */
export function loadCases(fileName: string) {
  const path = resolve(folder, fileName);
  return process.env.CASES_DIR && !existsSync(path) ? [] : JSON.parse(readFileSync(path, 'utf8'));
}
