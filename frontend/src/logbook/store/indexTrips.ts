import { type Entity, isTombstone } from '@camper/domain/records';
import { summariseTrip } from '@camper/domain/trips';
import { dequal } from 'dequal';

import {
  type EntityCounts,
  type IndexRow,
  liveRecords,
  recordBucket,
  type Row,
  tripIndex,
} from './buckets';
import { awaitsUpload, isDue, isRefused } from './pendingRows';
import type { Transaction } from './transaction';

const SUMMARISED: Entity[] = [
  'trip',
  'accommodation',
  'expense',
  'stage',
  'track',
];

// About what summarising an ordinary trip costs.
const ROWS_PER_TRIP = 20;

function setCount(counts: EntityCounts, entity: Entity, rows: Row[]) {
  if (rows.length > 0) counts[entity] = rows.length;
  else delete counts[entity];
}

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

  const counts = {
    pendingCounts: { ...before?.pendingCounts },
    refusedCounts: { ...before?.refusedCounts },
    uploadCount: before?.uploadCount ?? 0,
  };
  for (const entity of changed) {
    const rows = await rowsOf(entity);
    setCount(counts.pendingCounts, entity, rows.filter(isDue));
    setCount(counts.refusedCounts, entity, rows.filter(isRefused));
    if (entity === 'photo')
      counts.uploadCount = rows.filter(awaitsUpload).length;
  }
  if (isTombstone(row.record)) return { ...row, ...counts };

  const summary = summariseTrip(
    {
      accommodations: liveRecords(await rowsOf('accommodation')),
      expenses: liveRecords(await rowsOf('expense')),
      stages: liveRecords(await rowsOf('stage')),
      tracks: liveRecords(await rowsOf('track')),
    },
    row.record.startDate
  );
  return { ...row, ...counts, summary };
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
    await tx.pace(ROWS_PER_TRIP);
  }
}
