import { entities } from '@camper/domain/records';

import { type Bucket, recordBucket, type Row } from '../../store/buckets';
import { isDue } from '../../store/pendingRows';
import type { Store } from '../../store/store';
import type { Transaction } from '../../store/transaction';
import { type Channel, tripsOf } from '../channels';

/** The buckets that may hold a channel's due rows, in the order that they sync. */
export function dueBuckets(store: Store, channel: Channel): Bucket<Row>[] {
  const inTrips = tripsOf(store, channel).flatMap(
    ({ record, pendingCounts = {} }) =>
      entities
        .filter((entity) => pendingCounts[entity])
        .map((entity) => recordBucket(entity, record.id))
  );
  return channel.tripId ? inTrips : [recordBucket('vehicle'), ...inTrips];
}

export async function dueRowsIn(
  tx: Transaction,
  bucket: Bucket<Row>
): Promise<Row[]> {
  return (await tx.open(bucket)).rows().filter(isDue);
}
