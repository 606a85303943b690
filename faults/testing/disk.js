// Loaded into a server with `--import`, to stand between it and the disk.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { DISK_FULL_FLAG, DISK_LOG } = process.env;
const { openSync, writeSync, fsyncSync } = fs;
const paths = new Map();
const log = DISK_LOG && openSync(DISK_LOG, 'a');
const note = (action, fd) => log && writeSync(log, `${action} ${paths.get(fd)}\n`);

fs.openSync = (path, ...rest) => {
  const fd = openSync(path, ...rest);
  paths.set(fd, path);
  return fd;
};
fs.writeSync = (fd, ...rest) => {
  if (paths.has(fd) && DISK_FULL_FLAG && fs.existsSync(DISK_FULL_FLAG)) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  note('write', fd);
  return writeSync(fd, ...rest);
};
fs.fsyncSync = (fd) => {
  fsyncSync(fd);
  note('fsync', fd);
};
syncBuiltinESMExports();
