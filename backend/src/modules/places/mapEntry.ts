import { isOnEarth } from '@camper/domain/geo';
import type { Campsite } from '@camper/domain/sync';

/** One point of a file, before it is checked. */
export interface MapEntry {
  /** Places where the file may hold an id such as `node/123` or `n123`. */
  ids: unknown[];
  name: unknown;
  tourism: unknown;
  lat?: number;
  lon?: number;
}

export type SkipReason =
  'no OpenStreetMap id' | 'no valid position' | 'tagged as something else';

const MAX_NAME_LENGTH = 120;
const CAMPSITE_TAGS = ['camp_site', 'caravan_site'];
const OSM_TYPES = { n: 'node', w: 'way', r: 'relation' };

function osmIdOf(id: unknown): string | undefined {
  const [, type, digits] =
    /^(node\/|way\/|relation\/|[nwra])(\d{1,19})$/.exec(String(id)) ?? [];
  if (!type) return undefined;
  if (type === 'a') {
    // osmium numbers an area as twice its way's id, or twice its relation's plus one.
    const area = BigInt(digits);
    return `${area % 2n ? 'relation' : 'way'}/${area / 2n}`;
  }
  return `${OSM_TYPES[type[0] as keyof typeof OSM_TYPES]}/${digits}`;
}

function nameOf(name: unknown, osmId: string): string {
  // Converters put the id where the map has no name.
  if (typeof name !== 'string' || name === osmId) return '';
  const oneLine = name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return oneLine.slice(0, MAX_NAME_LENGTH).toWellFormed();
}

export function campsiteOf(entry: MapEntry): Campsite | SkipReason {
  const { ids, name, tourism, lat = NaN, lon = NaN } = entry;
  const tags = typeof tourism === 'string' && tourism ? tourism : undefined;
  if (tags && !CAMPSITE_TAGS.some((tag) => tags.includes(tag))) {
    return 'tagged as something else';
  }
  const osmId = ids.map(osmIdOf).find(Boolean);
  if (!osmId) return 'no OpenStreetMap id';
  if (!isOnEarth({ lat, lon })) return 'no valid position';
  return { osmId, name: nameOf(name, osmId), lat, lon };
}
