import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { appPath } from './expo.mjs';

const MANIFEST = 'AndroidManifest.xml';

function autolinking(command) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/autolinking');
  const args = [cli, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: appPath('') }));
}

function manifestsIn(folder) {
  const own = join(folder, 'src/main', MANIFEST);
  const archives = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.aar'));
  return [
    ...(existsSync(own) ? [readFileSync(own, 'utf8')] : []),
    ...archives.map((name) => strFromU8(unzipSync(readFileSync(join(folder, name)))[MANIFEST])),
  ];
}

/** The manifests in node_modules that Gradle merges into the app's. Maven adds more. */
export function libraryManifests() {
  const linked = Object.values(autolinking('react-native-config').dependencies);
  const expoModules = autolinking('resolve').modules.flatMap(({ projects }) => projects);
  return [...linked.map(({ platforms }) => platforms.android), ...expoModules].flatMap(
    ({ sourceDir }) => manifestsIn(sourceDir),
  );
}
