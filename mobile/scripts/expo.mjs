import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** A path inside the app's folder. */
export const appPath = (relative) => fileURLToPath(new URL(`../${relative}`, import.meta.url));

/** Runs Expo's command line without its calls to Expo's servers. */
export function expo(...args) {
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      cwd: appPath(''),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
      stdio: 'inherit',
    },
  );
}
