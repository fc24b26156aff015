import { type Day, localDay } from '@camper/domain/days';
import type {
  Entity,
  RecordOf,
  TripEntity,
  Vehicle,
} from '@camper/domain/records';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  type Bucket,
  liveRecord,
  liveRecords,
  recordBucket,
  type Row,
  rowsById,
  tripIndex,
  viewOfPages,
} from '../store/buckets';
import { type Draft, drafts } from '../store/drafts';
import type { Pages } from '../store/pages';
import type { Store } from '../store/store';
import { readableTrip } from './access';
import { isOpenTrip, listingOf, listTrips, type TripListing } from './listings';

export type Locks = StoreApi<{ unlocked: ReadonlySet<string> }>;

const NONE: readonly never[] = [];

const recordsIn = viewOfPages((rows: Row[]) => liveRecords(rows)) as <
  E extends Entity,
>(
  pages: Pages<Row<E>>
) => readonly RecordOf<E>[];

/** The one way to the user's records. A locked trip gives its title and nothing else. */
export function createReader(store: Store, locks: Locks, now: () => number) {
  const index = () => rowsById(store.peek(tripIndex) ?? NONE);
  const unlocked = () => locks.getState().unlocked;
  const currentDay = () => localDay(new Date(now()));
  const isReadable = (tripId: string) =>
    !!readableTrip(index().get(tripId), unlocked());

  let listed = { inputs: [] as unknown[], trips: [] as TripListing[] };
  function trips(today: Day = currentDay()): readonly TripListing[] {
    const inputs = [store.peek(tripIndex), unlocked(), today];
    if (!shallow(inputs, listed.inputs)) {
      listed = {
        inputs,
        trips: listTrips(index().values(), unlocked(), today),
      };
    }
    return listed.trips;
  }

  /** `undefined` while they have yet to be loaded. */
  function loadedRecords<E extends TripEntity>(entity: E, tripId: string) {
    if (!isReadable(tripId)) return NONE;
    const pages = store.peek(recordBucket(entity, tripId));
    return pages && recordsIn(pages);
  }

  async function recordsOfTrips<E extends TripEntity>(
    entity: E,
    tripIds: readonly string[]
  ): Promise<RecordOf<E>[]> {
    const readable = tripIds.filter(isReadable);
    const loaded = await store.load(
      readable.map((id) => recordBucket(entity, id))
    );
    // A trip may have locked while its records were loading.
    return loaded.flatMap((pages, position) =>
      isReadable(readable[position]) ? recordsIn(pages) : NONE
    );
  }

  /** The values of a device bucket, less those of trips that cannot be read. */
  function deviceValues<T extends { id: string }>(
    bucket: Bucket<{ record: T }>,
    tripIdsOf: (value: T) => readonly string[]
  ): T[] {
    return (store.peek(bucket) ?? NONE)
      .flat()
      .map(({ record }) => record)
      .filter((value) => tripIdsOf(value).every(isReadable));
  }

  return {
    trips,
    trip: (tripId: string, today: Day = currentDay()) =>
      listingOf(index().get(tripId), unlocked(), today),
    loadedRecords,
    recordsOfTrips,
    tripRecords: <E extends TripEntity>(entity: E, tripId: string) =>
      recordsOfTrips(entity, [tripId]),
    allRecords: <E extends TripEntity>(entity: E) =>
      recordsOfTrips(
        entity,
        trips()
          .filter(isOpenTrip)
          .map(({ id }) => id)
      ),
    vehicles: (): readonly Vehicle[] =>
      recordsIn(store.peek(recordBucket('vehicle')) ?? NONE),
    drafts: (): Draft[] =>
      deviceValues(drafts, ({ tripIds, trip }) =>
        tripIds.filter((id) => id !== trip?.id || liveRecord(index().get(id)))
      ),
    deviceValues,
    /** Calls back after every commit, load, lock and unlock. */
    subscribe(listener: () => void): () => void {
      const stops = [
        store.state.subscribe(listener),
        locks.subscribe(listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type Reader = ReturnType<typeof createReader>;
