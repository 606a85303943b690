// Runs after `expo export`: adds the service worker, and compressed copies for the server to send.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

// The package's entry point also loads Rollup and Babel, which take seconds and are not used here.
const { getManifest } = createRequire(import.meta.url)('workbox-build/build/get-manifest');

const pathOf = (relative) => fileURLToPath(new URL(relative, import.meta.url));

const { manifestEntries, warnings } = await getManifest({
  globDirectory: pathOf('../dist'),
  globPatterns: ['**/*'],
  // The default leaves out node_modules, which is in the path of every font.
  globIgnores: ['metadata.json', '**/*.{gz,map}', 'sw.js'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

await build({
  entryPoints: [pathOf('serviceWorker.js')],
  outfile: pathOf('../dist/sw.js'),
  bundle: true,
  minify: true,
  define: { PRECACHE_MANIFEST: JSON.stringify(manifestEntries) },
});

for (const { url } of manifestEntries.filter(({ url }) => /\.(m?js|css|json|ttf)$/.test(url))) {
  const file = pathOf(`../dist/${url}`);
  await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
}
