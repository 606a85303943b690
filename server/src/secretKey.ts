import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Settings } from './settings';

/** The data folder's own key. A folder that has none is given `newKey`. */
export function folderKey(dataDir: string, newKey = randomBytes(32).toString('hex')): string {
  const path = join(dataDir, 'secret.key');
  if (!existsSync(path)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(`${path}.new`, newKey, { mode: 0o600, flush: true });
    renameSync(`${path}.new`, path);
  }
  return readFileSync(path, 'utf8');
}

/** 32 bytes from `SECRET_KEY`, or from a key that is made once in the data folder. */
export const loadSecretKey = ({ secretKey, dataDir }: Settings): Buffer =>
  createHash('sha256')
    .update((secretKey ?? folderKey(dataDir)).trim())
    .digest();
