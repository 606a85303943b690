import { cpSync, readFileSync, rmSync } from 'node:fs';

import { build } from 'esbuild';

import { run } from '../run.js';
import { unlessFresh } from './unlessFresh.js';

const output = 'server/dist';

/** Everything is bundled but the root `dependencies`, which load binaries of their own. */
export const buildServer = () =>
  unlessFresh({ output, sources: ['core/src', 'server/src'] }, async () => {
    rmSync(output, { recursive: true, force: true });
    run('Building the server', 'npm run -s build:brands');
    cpSync('server/src/bank/merchants/.cache/brands.json', `${output}/.cache/brands.json`);
    await build({
      entryPoints: { planner: 'server/src/main.ts' },
      outdir: output,
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20.19',
      external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
      // The bundled CommonJS packages call `require`.
      banner: {
        js: "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);",
      },
    });
  });
