import type { Trip } from '@camper/domain/records';

import { liveRecord, recordBucket } from '../store/buckets';
import { type Change, put } from '../store/changes';
import type { Transaction } from '../store/transaction';

/** If another device deleted the form's trip meanwhile, the changes go into a new trip like it. */
export async function replaceDeletedTrip(
  tx: Transaction,
  trip: Trip | undefined,
  changes: Change[],
  newId: () => string
): Promise<Change[]> {
  const isInTrip = ({ record }: Change) => record.tripId === trip?.id;
  if (
    !trip ||
    !changes.some((change) => isInTrip(change) && change.action === 'put')
  )
    return changes;
  const trips = await tx.open(recordBucket('trip', trip.id));
  if (liveRecord(trips.get(trip.id))) return changes;

  const tripId = newId();
  return [
    put('trip', {
      ...trip,
      id: tripId,
      coverPhotoId: undefined,
      shareId: undefined,
    }),
    ...changes.map((change) =>
      isInTrip(change)
        ? { ...change, record: { ...change.record, tripId } }
        : change
    ),
  ];
}
