import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE =
  /^(node_modules|dist|ios|android|testing|\.cache|\.expo)$|\.test\.|\.tsbuildinfo$/;

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless `output` was made from the same sources, packages and settings. */
export async function unlessFresh({ output, sources, settings = [] }, build) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of [...sources, 'package-lock.json', 'scripts/build'].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = join(output, '.sources');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await build();
  writeFileSync(stamp, digest);
}
