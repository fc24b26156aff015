import { distanceKm, type Position } from '@camper/domain/geo';
import {
  MAX_NEARBY_RESULTS,
  NEARBY_RADIUS_KM,
  type Campsite,
} from '@camper/domain/sync';

import { chunksOf } from '../../database/chunks.ts';
import type { Database } from '../../database/tables.ts';

const KM_PER_DEGREE = 111;
const BANDS_PER_DEGREE = 10;
// Where sites are dense the small circle is enough, so the cost stays level.
const SEARCH_RADII_KM = [
  NEARBY_RADIUS_KM / 4,
  NEARBY_RADIUS_KM / 2,
  NEARBY_RADIUS_KM,
];

/** Sites are indexed by strip of latitude, then by longitude. */
const bandOf = (lat: number) => Math.floor(lat * BANDS_PER_DEGREE);

/** Adds or updates by OpenStreetMap id, and returns how many the table then holds. */
export function storeCampsites(
  db: Database,
  campsites: Campsite[],
  { replace }: { replace: boolean }
): Promise<number> {
  const byId = new Map(
    campsites.map((site) => [site.osmId, { ...site, band: bandOf(site.lat) }])
  );
  return db.transaction().execute(async (tx) => {
    if (replace) await tx.deleteFrom('campsites').execute();
    for (const rows of chunksOf([...byId.values()])) {
      await tx
        .insertInto('campsites')
        .values(rows)
        .onConflict((conflict) =>
          conflict.column('osmId').doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            lat: ref('excluded.lat'),
            lon: ref('excluded.lon'),
            band: ref('excluded.band'),
          }))
        )
        .execute();
    }
    const { total } = await tx
      .selectFrom('campsites')
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    return total;
  });
}

/** One range, or two where the circle crosses the antimeridian. */
function longitudeRanges({ lat, lon }: Position, latSpan: number) {
  const nearestPole = Math.min(90, Math.abs(lat) + latSpan);
  const span = latSpan / Math.cos((nearestPole * Math.PI) / 180);
  if (span >= 180) return [[-180, 180]];
  const ranges = [[lon - span, lon + span]];
  if (Math.abs(lon) + span > 180) {
    const wrapped = lon - Math.sign(lon) * 360;
    ranges.push([wrapped - span, wrapped + span]);
  }
  return ranges;
}

async function campsitesWithin(db: Database, centre: Position, km: number) {
  const latSpan = km / KM_PER_DEGREE;
  const [south, north] = [centre.lat - latSpan, centre.lat + latSpan];
  const bands = Array.from(
    { length: bandOf(north) - bandOf(south) + 1 },
    (_, index) => bandOf(south) + index
  );
  const boxes = await Promise.all(
    longitudeRanges(centre, latSpan).map(([west, east]) =>
      db
        .selectFrom('campsites')
        .select(['osmId', 'name', 'lat', 'lon'])
        .where('band', 'in', bands)
        .where((row) => row.between('lon', west, east))
        .where((row) => row.between('lat', south, north))
        .execute()
    )
  );
  return boxes
    .flat()
    .map((site) => ({ site, distance: distanceKm(centre, site) }))
    .filter(({ distance }) => distance <= km)
    .sort((a, b) => a.distance - b.distance)
    .map(({ site }) => site);
}

export async function nearestCampsites(
  db: Database,
  centre: Position
): Promise<Campsite[]> {
  let found: Campsite[] = [];
  for (const km of SEARCH_RADII_KM) {
    found = await campsitesWithin(db, centre, km);
    if (found.length >= MAX_NEARBY_RESULTS) break;
  }
  return found.slice(0, MAX_NEARBY_RESULTS);
}
