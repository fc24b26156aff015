import { entities } from '@camper/domain/records';

import {
  type Bucket,
  deviceBucket,
  type IndexRow,
  recordBucket,
  type Row,
  tripIdInKey,
  tripIndex,
} from './buckets';
import { indexTrips } from './indexTrips';
import type { Transaction } from './transaction';

/** A value that could not be read. Its text is kept under the key `id`. */
export interface DamageReport {
  id: string;
  foundAt: string;
  tripId?: string;
  /** The user has been told. */
  seen?: boolean;
  /** Sync has been told to fetch everything again. */
  refetched?: boolean;
}

export const damageReports = deviceBucket<DamageReport>('damage');

export const setAsideKey = (key: string, now: number) =>
  `damaged/${key}/${now}`;

/** A trip's own row, out of its copy in the index. */
export function tripRowIn({
  summary: _summary,
  pendingCounts: _pendingCounts,
  refusedCounts: _refusedCounts,
  uploadCount: _uploadCount,
  ...row
}: IndexRow): Row<'trip'> {
  return row;
}

/**
 * A trip's record is stored twice, in its own bucket and in the index, so
 * that losing either value hides none of the trip's content.
 */
export async function reindexAfterDamage(
  tx: Transaction,
  bucket: Bucket,
  storedKeys: () => Promise<string[]>
): Promise<void> {
  const index = await tx.open(tripIndex);
  const tripIds =
    bucket.key === tripIndex.key
      ? (await storedKeys())
          .map(tripIdInKey)
          .filter((id) => !id || !index.get(id))
      : [bucket.tripId];
  const known = [...new Set(tripIds)].filter((id) => id !== undefined);
  await tx.prepare(known.map((id) => recordBucket('trip', id)));
  await indexTrips(tx, new Map(known.map((id) => [id, entities])));
}
