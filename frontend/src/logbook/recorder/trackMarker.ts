import { isTombstone } from '@camper/domain/records';

import {
  liveRecord,
  liveRecords,
  recordBucket,
  tripIndex,
} from '../store/buckets';
import type { Transaction } from '../store/transaction';
import type { Recording } from './recording';

/**
 * A recording shows in its trip as an unsaved track, which makes the trip
 * active. The row is never pending, so it neither syncs nor leaves a tombstone.
 * This drops every such row and adds the one for `recording`.
 */
export async function markRecording(
  tx: Transaction,
  recording: Recording | undefined,
  now: number
): Promise<void> {
  const index = await tx.open(tripIndex);
  for (const { record, summary } of index.rows()) {
    if (!summary?.isRecording) continue;
    const tracks = await tx.open(recordBucket('track', record.id));
    for (const { id, state } of liveRecords(tracks.rows())) {
      if (state !== 'saved') tracks.drop(id);
    }
  }
  if (!recording || !liveRecord(index.get(recording.tripId))) return;

  const { trackId: id, tripId, runningSince } = recording;
  const tracks = await tx.open(recordBucket('track', tripId));
  tracks.put({
    record: {
      id,
      tripId,
      updatedAt: new Date(now).toISOString(),
      source: 'recorded',
      state: runningSince === undefined ? 'paused' : 'recording',
      distanceKm: 0,
    },
  });
}

export async function isSavedAlready(
  tx: Transaction,
  { tripId, trackId }: Recording
): Promise<boolean> {
  const tracks = await tx.open(recordBucket('track', tripId));
  const track = tracks.get(trackId)?.record;
  return !!track && (isTombstone(track) || track.state === 'saved');
}
