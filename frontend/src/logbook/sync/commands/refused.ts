import type { Entity, Version } from '@camper/domain/records';
import type { RefusalCause } from '@camper/domain/sync';

import { isLocked } from '../../read/access';
import {
  type Bucket,
  liveRecord,
  recordBucket,
  type Row,
} from '../../store/buckets';
import { isRefused } from '../../store/pendingRows';
import type { Store } from '../../store/store';
import { indexOf } from '../channels';
import type { SyncParts } from '../parts';

/** A record that the server would not take. Of a locked trip, it names only the trip. */
export interface RefusedRecord {
  id: string;
  cause: RefusalCause;
  tripTitle?: string;
  entity?: Entity;
  record?: Version;
}

function bucketsWithRefusals(store: Store): Bucket<Row>[] {
  const inTrips = [...indexOf(store)].flatMap(
    ([tripId, { refusedCounts = {} }]) =>
      Object.keys(refusedCounts).map((entity) =>
        recordBucket(entity as Entity, tripId)
      )
  );
  return [recordBucket('vehicle'), ...inTrips];
}

export async function readRefused({
  logbook: { store, locks },
}: SyncParts): Promise<RefusedRecord[]> {
  const buckets = bucketsWithRefusals(store);
  const loaded = await store.load(buckets);
  return buckets.flatMap(({ entity, tripId = '' }, position) => {
    const trip = indexOf(store).get(tripId);
    const isHidden = trip && isLocked(trip, locks.getState().unlocked);
    const rows = loaded[position].flat().filter(isRefused);
    return rows
      .slice(0, isHidden || entity === 'trackchunk' ? 1 : undefined)
      .map(({ record, pending }) => ({
        id: record.id,
        cause: pending?.refused ?? 'invalid',
        tripTitle: liveRecord(trip)?.title,
        ...(!isHidden && { entity, record }),
      }));
  });
}

/** The server may have room again, or a newer version. */
export function retryRefused(store: Store): Promise<void> {
  return store.transact(async (tx) => {
    for (const bucket of bucketsWithRefusals(store)) {
      const open = await tx.open(bucket);
      for (const row of open.rows().filter(isRefused))
        open.put({ ...row, pending: { ...row.pending, refused: undefined } });
    }
  });
}
