import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BUNDLE = fileURLToPath(new URL('../../dist/planner.js', import.meta.url));

interface Options {
  /** The only settings that it gets. */
  env: Record<string, string>;
  args?: string[];
  nodeOptions?: string[];
  program?: string;
}

/** The built `planner` command, as a process of its own on a free loopback port. */
export function spawnPlanner({ env, args = [], nodeOptions = [], program = BUNDLE }: Options) {
  const child = spawn(process.execPath, [...nodeOptions, program, ...args], {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([status]) => ({ status, output }));
  const url = new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  url.catch(() => undefined);
  return {
    pid: child.pid as number,
    url,
    exited,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function startPlanner(options: Options) {
  const planner = spawnPlanner(options);
  return { ...planner, url: await planner.url };
}

export type PlannerProcess = Awaited<ReturnType<typeof startPlanner>>;
