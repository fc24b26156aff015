import { type Entity, isTombstone, type Trip } from '@camper/domain/records';

import { liveRecord, recordBucket, type Row } from '../../store/buckets';
import { isUnsavedTrack } from '../../store/pendingRows';
import type { Copy } from '../../store/removedWork';
import type { Transaction } from '../../store/transaction';

export type LiveRow = Copy & Row;

/** A running recording is left out: its points lie outside the trip, and outlive it. */
export async function liveRowsIn(
  tx: Transaction,
  tripId: string | undefined,
  wanted: readonly Entity[]
): Promise<LiveRow[]> {
  const buckets = wanted.map((entity) => recordBucket(entity, tripId));
  await tx.prepare(buckets);
  const rows: LiveRow[] = [];
  for (const [position, bucket] of buckets.entries()) {
    for (const { record, pending } of (await tx.open(bucket)).rows()) {
      if (!isTombstone(record) && !isUnsavedTrack({ record }))
        rows.push({ entity: wanted[position], record, pending });
    }
  }
  return rows;
}

/** The trip as a copy must have it: protected, if it is locked here in any way. */
export async function tripToCopy(
  tx: Transaction,
  tripId: string
): Promise<Trip | undefined> {
  const row = (await tx.open(recordBucket('trip', tripId))).get(tripId);
  const trip = liveRecord(row);
  return (
    trip && { ...trip, isProtected: trip.isProtected || !!row?.remainsLocked }
  );
}
