import { byCheckIn } from '@camper/domain/accommodations';
import { positionOf } from '@camper/domain/geo';
import { chunksOfTrack } from '@camper/domain/gps';
import { type GpxWaypoint, writeGpx } from '@camper/domain/gpx';
import { runInSlices } from '@camper/domain/slices';
import { stageEnds } from '@camper/domain/stages';

import { logbook, type OpenTrip } from '@/logbook';
import { shareFile } from '@/shared/files';
import { currentFormat } from '@/shared/i18n';

async function waypointsOf(tripId: string): Promise<GpxWaypoint[]> {
  const places = await logbook.read.tripRecords('place', tripId);
  const accommodations = await logbook.read.tripRecords(
    'accommodation',
    tripId
  );
  const { dayRange } = currentFormat();
  return [
    ...places.map(({ lat, lon, title, note, kind, time }) => ({
      lat,
      lon,
      time,
      name: title,
      description: note,
      type: kind,
    })),
    ...accommodations.sort(byCheckIn).flatMap((accommodation) => {
      const { name, kind, checkIn, checkOut, bookingStatus } = accommodation;
      const position = positionOf(accommodation);
      if (!position || bookingStatus === 'cancelled') return [];
      const description = dayRange(checkIn, checkOut, { year: true });
      return { ...position, name, description, type: kind };
    }),
  ];
}

/** Nothing while some points have yet to arrive from another device. */
async function tracksOf(tripId: string) {
  const tracks = await logbook.read.tripRecords('track', tripId);
  const stages = await logbook.read.tripRecords('stage', tripId);
  const allChunks = await logbook.read.tripRecords('trackchunk', tripId);
  const startOf = ({ startedAt = '' }) => Date.parse(startedAt) || 0;
  const named = [];
  for (const track of tracks.sort((a, b) => startOf(a) - startOf(b))) {
    if (track.state !== 'saved') continue;
    const chunks = chunksOfTrack(track, allChunks);
    if (!chunks) return undefined;
    const stage = stages.find(({ trackId }) => trackId === track.id);
    named.push({ name: (stage && stageEnds(stage)) || track.name, chunks });
  }
  return named;
}

export async function exportTrip({
  id,
  title,
}: OpenTrip): Promise<'shared' | 'empty' | 'incomplete'> {
  const tracks = await tracksOf(id);
  if (!tracks) return 'incomplete';
  const waypoints = await waypointsOf(id);
  if (tracks.length + waypoints.length === 0) return 'empty';
  const text = await runInSlices(writeGpx({ name: title, waypoints, tracks }));
  await shareFile({ title, format: 'gpx', text: text! });
  return 'shared';
}
