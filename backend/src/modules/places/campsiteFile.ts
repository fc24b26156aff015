import type { Campsite } from '@camper/domain/sync';

import { parseJsonOf, readOperatorFile } from '../../operatorFile.ts';
import { OperatorError } from '../../settings.ts';
import { geoJsonEntries } from './geoJsonEntries.ts';
import { gpxEntries } from './gpxEntries.ts';
import { campsiteOf, type SkipReason } from './mapEntry.ts';

function entriesOf(path: string) {
  const text = readOperatorFile(path).trim();
  const entries = text.startsWith('{')
    ? geoJsonEntries(parseJsonOf(path, text))
    : gpxEntries(path, text);
  if (!entries) {
    throw new OperatorError(
      `${path} is neither a GeoJSON FeatureCollection nor a GPX file.`
    );
  }
  return entries;
}

export function readCampsiteFile(path: string) {
  const campsites: Campsite[] = [];
  const skipped: Partial<Record<SkipReason, number>> = {};
  for (const entry of entriesOf(path)) {
    const read = campsiteOf(entry);
    if (typeof read === 'string') skipped[read] = (skipped[read] ?? 0) + 1;
    else campsites.push(read);
  }
  if (campsites.length === 0) {
    const reasons = Object.keys(skipped).join('; ') || 'it has no points';
    throw new OperatorError(`${path} holds no campsite: ${reasons}.`);
  }
  return { campsites, skipped };
}
