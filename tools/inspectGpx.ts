import {
  MAX_GPX_MEGABYTES,
  MAX_GPX_POINTS,
  readGpx,
  type GpxRefusal,
} from '@camper/domain/gpx';
import { runAtOnce } from '@camper/domain/slices';

const UNREADABLE = 'Not a readable GPX track';

const causes: Record<GpxRefusal, string> = {
  notGpx: `${UNREADABLE}: the file is not GPX`,
  damaged: `${UNREADABLE}: the file is damaged or cut off`,
  noTrack: `${UNREADABLE}: no track or route`,
  tooLarge: `The file is over the limit of ${MAX_GPX_MEGABYTES} MB`,
  tooManyPoints: `The file is over the limit of ${MAX_GPX_POINTS.toLocaleString('en')} points`,
};

/** What the app's reader makes of a GPX file. A refusal throws with its cause. */
export function inspectGpx(bytes: Uint8Array) {
  const reading = runAtOnce(readGpx(bytes));
  if (!reading.ok) throw new Error(causes[reading.refusal]);
  const { name, pointsRead, waypoints, packed } = reading.value;
  return {
    pointsRead,
    pointsKept: packed.pointCount,
    km: packed.distanceKm,
    start: packed.startedAt ?? null,
    end: packed.endedAt ?? null,
    waypoints,
    name: name ?? null,
  };
}
