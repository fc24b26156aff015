import { XMLParser } from 'fast-xml-parser';

import { OperatorError } from '../../settings.ts';
import type { MapEntry } from './mapEntry.ts';

interface Waypoint {
  lat?: string;
  lon?: string;
  name?: unknown;
  desc?: unknown;
  link?: { href?: string }[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => name === 'wpt' || name === 'link',
  // Tracks in these files are site outlines, and most of their bytes.
  stopNodes: ['*.trk'],
});

/** `desc` lists the OpenStreetMap tags as `key=value`. */
function tagIn(desc: unknown, key: string): string | undefined {
  return new RegExp(`(?:^|[;\\s])@?${key}=([^;\\s]+)`).exec(String(desc))?.[1];
}

function entryOf({ lat, lon, name, desc, link = [] }: Waypoint): MapEntry {
  const linked = link.map(
    ({ href }) => href?.split(/(?:osm|openstreetmap)\.org\/(?:browse\/)?/)[1]
  );
  return {
    ids: [tagIn(desc, 'id'), ...linked],
    name,
    tourism: tagIn(desc, 'tourism'),
    lat: Number(lat || NaN),
    lon: Number(lon || NaN),
  };
}

export function gpxEntries(path: string, text: string): MapEntry[] | undefined {
  if (!text.startsWith('<')) return undefined;
  try {
    const { gpx } = parser.parse(text, true);
    return gpx === undefined ? undefined : (gpx.wpt ?? []).map(entryOf);
  } catch (error) {
    throw new OperatorError(`${path} is not XML: ${(error as Error).message}`);
  }
}
