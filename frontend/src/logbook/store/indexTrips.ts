import { type Entity, isTombstone } from '@camper/domain/records';
import { summariseTrip } from '@camper/domain/trips';
import { dequal } from 'dequal';

import {
  type IndexRow,
  liveRecords,
  recordBucket,
  type Row,
  tripIndex,
} from './buckets';
import type { Transaction } from './transaction';

const SUMMARISED: Entity[] = [
  'trip',
  'accommodation',
  'expense',
  'stage',
  'track',
];

async function indexRowOf(
  tx: Transaction,
  tripId: string,
  changed: Iterable<Entity>,
  before: IndexRow | undefined
): Promise<IndexRow | undefined> {
  const rowsOf = async <E extends Entity>(entity: E): Promise<Row<E>[]> =>
    (await tx.open(recordBucket(entity, tripId))).rows();

  const [row] = await rowsOf('trip');
  if (!row) return undefined;

  const pendingCounts = { ...before?.pendingCounts };
  for (const entity of changed) {
    const count = (await rowsOf(entity)).filter(
      ({ pending }) => pending
    ).length;
    if (count > 0) pendingCounts[entity] = count;
    else delete pendingCounts[entity];
  }
  if (isTombstone(row.record)) return { ...row, pendingCounts };

  const summary = summariseTrip(
    {
      accommodations: liveRecords(await rowsOf('accommodation')),
      expenses: liveRecords(await rowsOf('expense')),
      stages: liveRecords(await rowsOf('stage')),
      tracks: liveRecords(await rowsOf('track')),
    },
    row.record.startDate
  );
  return { ...row, pendingCounts, summary };
}

/** Brings the index up to date with the changed entities of each trip. */
export async function indexTrips(
  tx: Transaction,
  changed: ReadonlyMap<string, Iterable<Entity>>
): Promise<void> {
  if (changed.size === 0) return;
  await tx.prepare(
    [...changed.keys()].flatMap((tripId) =>
      SUMMARISED.map((entity) => recordBucket(entity, tripId))
    )
  );
  const index = await tx.open(tripIndex);
  for (const [tripId, entities] of changed) {
    const before = index.get(tripId);
    const row = await indexRowOf(tx, tripId, entities, before);
    if (!row) index.drop(tripId);
    else if (!dequal(row, before)) index.put(row);
  }
}
