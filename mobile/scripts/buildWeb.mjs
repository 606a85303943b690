// Exports the web build, then adds the service worker and compressed copies for the server to send.
import { cp, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { appPath, expo } from './expo.mjs';

// The package's entry point also loads Rollup and Babel, which take seconds and are not used here.
const { getManifest } = createRequire(import.meta.url)('workbox-build/build/get-manifest');

expo('export', '--platform', 'web', '--max-workers', '2');

// The route screen imports these by address: they are ES modules that are ready for a browser.
for (const name of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
  await cp(
    new URL(import.meta.resolve(`maplibre-gl/dist/${name}`)),
    appPath(`dist/maplibre/${name}`),
  );
}

const { manifestEntries, warnings } = await getManifest({
  globDirectory: appPath('dist'),
  globPatterns: ['**/*'],
  // The default leaves out node_modules, which is in the path of every font.
  globIgnores: ['metadata.json', '**/*.{gz,map}', 'sw.js'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

await build({
  entryPoints: [appPath('scripts/serviceWorker.js')],
  outfile: appPath('dist/sw.js'),
  bundle: true,
  minify: true,
  define: { PRECACHE_MANIFEST: JSON.stringify(manifestEntries) },
});

for (const { url } of manifestEntries.filter(({ url }) => /\.(m?js|css|json|ttf)$/.test(url))) {
  const file = appPath(`dist/${url}`);
  await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
}
