import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { FRONTEND, ROOT, runExpo } from './expo.ts';

export const WEB_BUILD = join(FRONTEND, 'dist', 'web');
const FINGERPRINT_FILE = `${WEB_BUILD}.fingerprint`;
const BUILD_SETTINGS = ['EXPO_PUBLIC_BACKEND_URL', 'TILE_URL', 'TILE_CREDIT'];

function fingerprintOfSources(): string {
  const sources = globSync(
    [
      'pnpm-lock.yaml',
      'domain/src/**/*.*',
      'frontend/*.{js,ts,css}',
      'frontend/{src,assets,help,locales,public,tools}/**/*.*',
    ],
    { cwd: ROOT, exclude: ['**/*.test.*'] }
  );
  const hash = createHash('sha256').update(
    JSON.stringify(BUILD_SETTINGS.map((name) => process.env[name]))
  );
  for (const source of sources.sort()) {
    hash.update(source).update(readFileSync(join(ROOT, source)));
  }
  return hash.digest('hex');
}

/** With this worker, a browser starts the app without a network. */
function addOfflineWorker() {
  return generateSW({
    swDest: join(WEB_BUILD, 'worker.js'),
    globDirectory: WEB_BUILD,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    // Expo puts fonts under a folder named node_modules, which is ignored by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20e6,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}

/** Returns the folder that holds the web app, built from today's sources. */
export async function buildWebIfStale(): Promise<string> {
  const isFresh =
    existsSync(join(WEB_BUILD, 'index.html')) &&
    existsSync(FINGERPRINT_FILE) &&
    readFileSync(FINGERPRINT_FILE, 'utf8') === fingerprintOfSources();
  if (!isFresh) {
    runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD]);
    await addOfflineWorker();
    writeFileSync(FINGERPRINT_FILE, fingerprintOfSources());
  }
  return WEB_BUILD;
}

if (import.meta.main) await buildWebIfStale();
