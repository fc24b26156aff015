import { localDay } from '@camper/domain/days';
import { type PackedTrack, trackRecords } from '@camper/domain/gps';
import { MAX_STAGE_KM, type Track } from '@camper/domain/records';
import { nextStageOrder } from '@camper/domain/stages';

import type { Logbook } from '../createLogbook';
import { liveRecord, liveRecords, recordBucket } from '../store/buckets';
import { type Change, put } from '../store/changes';
import type { Transaction } from '../store/transaction';

export interface TripChoice {
  tripId: string;
  /** Creates the trip, under this title. */
  newTripTitle?: string;
}

export interface TrackDestination extends TripChoice {
  /** An existing stage, the ends of a new one, or nothing for the trip alone. */
  stage?: { id: string } | { fromName: string; toName: string };
}

export const fitsStage = (distanceKm: number) => distanceKm <= MAX_STAGE_KM;

export function newTripChanges(
  { tripId, newTripTitle }: TripChoice,
  dates: { startDate?: string; endDate?: string }
): Change[] {
  if (newTripTitle === undefined) return [];
  return [put('trip', { id: tripId, title: newTripTitle, ...dates })];
}

const dayOf = (instant?: string) => instant && localDay(new Date(instant));

/** Stores a track with its stage, whose distance then comes from the track. */
export async function saveTrack(
  logbook: Logbook,
  tx: Transaction,
  packed: PackedTrack,
  identity: Pick<Track, 'id' | 'source' | 'name'>,
  destination: TrackDestination
): Promise<void> {
  const { tripId, stage } = destination;
  const { track, chunks } = trackRecords(packed, { ...identity, tripId });
  const startDate = dayOf(track.startedAt);
  const today = localDay(new Date(logbook.now()));
  const lastDay = dayOf(track.endedAt);
  const changes = [
    ...newTripChanges(destination, {
      startDate,
      // A trip whose track ends today may well go on.
      endDate: lastDay === today ? undefined : lastDay,
    }),
    ...chunks.map((chunk) => put('trackchunk', chunk)),
    put('track', track),
  ];

  if (stage && fitsStage(track.distanceKm)) {
    const trips = await tx.open(recordBucket('trip', tripId));
    const stages = await tx.open(recordBucket('stage', tripId));
    // A chosen stage that was deleted meanwhile gives way to a new one.
    const linked = ('id' in stage && liveRecord(stages.get(stage.id))) || {
      ...stage,
      id: logbook.newId(),
      tripId,
      date: startDate ?? liveRecord(trips.get(tripId))?.startDate ?? today,
      order: nextStageOrder(liveRecords(stages.rows())),
    };
    const { id: trackId, distanceKm } = track;
    changes.push(put('stage', { ...linked, trackId, distanceKm }));
  }
  await logbook.change(tx, changes);
}
