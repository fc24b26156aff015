import { entities, type Entity } from '@camper/domain/records';

import { recordBucket, type Row } from '../../store/buckets';
import { isDue } from '../../store/pendingRows';
import type { Store } from '../../store/store';
import type { Transaction } from '../../store/transaction';
import { type Channel, tripsOf } from '../channels';

/**
 * Visits a channel's due rows in the order that they sync, until `visit`
 * returns false. Only buckets that hold some are read.
 */
export async function visitDueRows(
  tx: Transaction,
  store: Store,
  channel: Channel,
  visit: (entity: Entity, row: Row) => boolean
): Promise<boolean> {
  const places: [Entity, string?][] = channel.tripId ? [] : [['vehicle']];
  for (const { record, pendingCounts = {} } of tripsOf(store, channel)) {
    for (const entity of entities)
      if (pendingCounts[entity]) places.push([entity, record.id]);
  }
  for (const [entity, tripId] of places) {
    const bucket = await tx.open(recordBucket(entity, tripId));
    for (const row of bucket.rows().filter(isDue))
      if (!visit(entity, row)) return false;
  }
  return true;
}
