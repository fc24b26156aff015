import type { RecordOf } from '@camper/domain/records';
import { useMemo } from 'react';

import { deviceLogbook } from '../instance';
import { type ListedEntity, useTrips } from './hooks';
import { isOpenTrip, type OpenTrip } from './listings';
import { useLoading, useRead } from './useRead';

export interface AllRecords<E extends ListedEntity> {
  /** Those loaded so far, of the running and the latest trips first. */
  records: RecordOf<E>[];
  complete: boolean;
  /** How many trips are left out because they are locked. */
  lockedTrips: number;
}

// A few trips fill the first screen; the rest follow in steps that never block a frame for long.
const FIRST_STEP = 4;
const LATER_STEP = 40;

async function loadInSteps(entity: ListedEntity, tripIds: string[]) {
  const { read } = deviceLogbook;
  await read.recordsOfTrips(entity, tripIds.slice(0, FIRST_STEP));
  for (let start = FIRST_STEP; start < tripIds.length; start += LATER_STEP) {
    await new Promise((resolve) => setTimeout(resolve));
    await read.recordsOfTrips(entity, tripIds.slice(start, start + LATER_STEP));
  }
}

const everyTrip = () => true;

/** Records across trips. `ofTrip`, a stable function, spares loading trips whose summary rules them out. */
export function useAllRecords<E extends ListedEntity>(
  entity: E,
  ofTrip: (trip: OpenTrip) => boolean = everyTrip
): AllRecords<E> {
  const trips = useTrips();
  const tripIds = useMemo(
    () =>
      trips
        .filter(isOpenTrip)
        .filter(ofTrip)
        .map(({ id }) => id),
    [trips, ofTrip]
  );
  const byTrip = useRead((read) =>
    tripIds.map((id) => read.loadedRecords(entity, id))
  );
  const complete = !byTrip.includes(undefined);
  useLoading(
    useMemo(
      () => (complete ? undefined : () => loadInSteps(entity, tripIds)),
      [complete, entity, tripIds]
    )
  );
  const lockedTrips = trips.filter(({ locked }) => locked).length;
  return useMemo(
    () => ({
      records: byTrip.flatMap((records) => records ?? []),
      complete,
      lockedTrips,
    }),
    [byTrip, complete, lockedTrips]
  );
}
