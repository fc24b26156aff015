import type { TripStatus } from '@camper/domain/records';
import { matcherFor, searchableText } from '@camper/domain/text';

import type { TripListing } from '@/logbook';

export type StatusFilter = TripStatus | 'all';

/** A locked trip has no status to give, so only "all" lists it. */
export function filterTrips(
  trips: readonly TripListing[],
  status: StatusFilter,
  query: string
): TripListing[] {
  const matches = matcherFor(query);
  return trips.filter(
    (trip) =>
      (status === 'all' || (!trip.locked && trip.status === status)) &&
      (!query || matches(searchableText(trip.title)))
  );
}
