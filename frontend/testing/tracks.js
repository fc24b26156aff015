import { packTrack, trackRecords } from '@camper/domain/gps';
import { runAtOnce } from '@camper/domain/slices';

import { windingRoad } from '../../domain/testing/gpxFiles.ts';
import { put } from '../src/logbook/store/changes';

/** The changes that put a saved track with its points. */
export function aTrack(fields = {}, points = 1200) {
  const { track, chunks } = trackRecords(
    runAtOnce(packTrack(windingRoad(points))),
    { id: 'track', tripId: 'trip', source: 'gpx', ...fields }
  );
  return [
    put('track', track),
    ...chunks.map((chunk) => put('trackchunk', chunk)),
  ];
}
