import { openDatabase } from '../database/open.ts';
import { readCampsiteFile, storeCampsites } from '../modules/places/index.ts';
import { OperatorError, type Settings } from '../settings.ts';

/** Reads every file before it stores any, so that one bad file changes nothing. */
export async function loadCampsites(
  settings: Settings,
  paths: string[],
  { replace = false }
) {
  if (paths.length === 0) {
    throw new OperatorError('Name one or more GeoJSON or GPX files.');
  }
  const files = paths.map((path) => ({ path, ...readCampsiteFile(path) }));
  const db = await openDatabase(settings);
  const total = await storeCampsites(
    db,
    files.flatMap(({ campsites }) => campsites),
    { replace }
  ).finally(() => db.destroy());
  for (const { path, campsites, skipped } of files) {
    const reasons = Object.entries(skipped)
      .map(([reason, count]) => `; ${count} skipped (${reason})`)
      .join('');
    console.log(`${path}: ${campsites.length} read${reasons}`);
  }
  console.log(`Campsites on the server: ${total}`);
}
