import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { FRONTEND } from './expo.ts';

/**
 * Bundles a file that imports the app's React-free code, whose aliases and
 * extensionless imports Node cannot resolve. Returns the bundle's path.
 */
export function bundleForNode(entry: string): string {
  const folder = mkdtempSync(join(tmpdir(), 'camper-bundle-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  const outfile = join(folder, 'bundle.cjs');
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    tsconfig: join(FRONTEND, 'tsconfig.json'),
    logLevel: 'error',
  });
  return outfile;
}
