import { test } from 'vitest';

import { backUpAndRestore } from '../testing/backupTrial';
import { newFolder } from '../testing/trial';

test('a backup of the embedded database restores into a new folder', () =>
  backUpAndRestore({ DATA_DIR: newFolder() }, { DATA_DIR: newFolder() }));
