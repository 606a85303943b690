import { spawnSync } from 'node:child_process';

/** Shows the command's output on stderr, and ends this process if it fails. */
export function run(title, command, env = {}) {
  console.error(`\n▸ ${title}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...env },
  });
  if (status === 0) return;
  console.error(`\nFailed: ${command}`);
  process.exit(status ?? 1);
}
