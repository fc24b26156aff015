import { localDay } from '@camper/domain/days';

import { isOpenTrip, mayChange, type TripListing } from '@/logbook';

import { NEW } from './useDestination';

export const takesTracks = (trip: TripListing) =>
  !trip.locked && mayChange(trip.access, 'track');

/** A recording needs no unlocking; only saving it does. */
export const takesRecordings = (trip: TripListing) =>
  trip.locked || takesTracks(trip);

/** The trip to record for without asking: the given one, the only active one, or the only one ahead. */
export function obviousTrip(
  trips: readonly TripListing[],
  givenId?: string
): TripListing | undefined {
  if (givenId) return trips.find(({ id }) => id === givenId);
  const current = trips.filter(
    (trip) => trip.locked || trip.status !== 'finished'
  );
  const active = current.filter(
    (trip) => !trip.locked && trip.status === 'active'
  );
  const only = [active, current].find(({ length }) => length === 1)?.[0];
  // A locked trip may be finished or read-only.
  return only?.locked ? undefined : only;
}

/** The id of the trip whose dates hold the track, else of one without dates, else `NEW`. */
export function tripIdForTrack(
  trips: readonly TripListing[],
  startedAt: string | undefined
): string | undefined {
  if (!startedAt) return undefined;
  const day = localDay(new Date(startedAt));
  const open = trips.filter(isOpenTrip);
  const around = open.find(
    ({ trip: { startDate, endDate = day } }) =>
      startDate && startDate <= day && day <= endDate
  );
  const undated = open.find(({ trip }) => !trip.startDate && !trip.endDate);
  return (around ?? undated)?.id ?? NEW;
}
