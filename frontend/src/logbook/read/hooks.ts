import type {
  Photo,
  RecordOf,
  TripEntity,
  Vehicle,
} from '@camper/domain/records';
import { useCallback, useMemo } from 'react';

import { useToday } from '@/shared/device/useToday';

import { deviceLogbook } from '../instance';
import type { Draft } from '../store/drafts';
import type { TripListing } from './listings';
import { useLoading, useRead } from './useRead';

/** Track points are not kept in memory; `logbook.read.tripRecords` reads them. */
export type ListedEntity = Exclude<TripEntity, 'trackchunk'>;

const NONE: readonly never[] = [];

/** Running trips first, then those ahead, the past, and the locked. */
export function useTrips(): readonly TripListing[] {
  const today = useToday();
  return useRead((read) => read.trips(today));
}

export function useTrip(tripId: string | undefined): TripListing | undefined {
  const today = useToday();
  return useRead((read) => (tripId ? read.trip(tripId, today) : undefined));
}

/** `undefined` while loading; empty for a trip that is locked, deleted or not given. */
export function useTripRecords<E extends ListedEntity>(
  entity: E,
  tripId: string | undefined
): readonly RecordOf<E>[] | undefined {
  const records = useRead((read) =>
    tripId ? read.loadedRecords(entity, tripId) : NONE
  );
  const load = useCallback(
    () => deviceLogbook.read.tripRecords(entity, tripId ?? ''),
    [entity, tripId]
  );
  useLoading(records ? undefined : load);
  return records;
}

/** A record's photos in the user's order; `undefined` while loading. */
export function usePhotos(
  tripId: string | undefined,
  ownerId: string | undefined
): Photo[] | undefined {
  const photos = useTripRecords('photo', ownerId && tripId);
  return useMemo(
    () =>
      photos
        ?.filter((photo) => photo.ownerId === ownerId)
        .sort((a, b) => (a.order ?? 0) - (b.order ?? 0)),
    [photos, ownerId]
  );
}

export function useVehicles(): readonly Vehicle[] {
  return useRead((read) => read.vehicles());
}

export function useDrafts(): Draft[] {
  return useRead((read) => read.drafts());
}
