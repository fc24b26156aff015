// Fills dist/, which is all that the installable package runs. Node does not
// run TypeScript under node_modules, so the server is bundled.
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { ROOT } from './expo.ts';
import { buildWebIfStale } from './webBuild.ts';

const dist = join(ROOT, 'dist');
const web = join(dist, 'web');

rmSync(dist, { recursive: true, force: true });
cpSync(await buildWebIfStale(), web, { recursive: true });
for (const name of globSync('**/*.{js,css,html,json,ttf}', { cwd: web })) {
  const file = join(web, name);
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}

await build({
  entryPoints: [join(ROOT, 'backend/src/packaged.ts')],
  outfile: join(dist, 'server.js'),
  bundle: true,
  platform: 'node',
  target: 'node24',
  format: 'esm',
  external: ['pg-native'],
  // CommonJS dependencies require Node's own modules at run time.
  banner: {
    js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
  },
});
