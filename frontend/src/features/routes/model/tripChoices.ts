import { localDay } from '@camper/domain/days';

import { isOpenTrip, mayChange, type TripListing } from '@/logbook';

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
  return [active, current].find(({ length }) => length === 1)?.[0];
}

export function tripAround(
  trips: readonly TripListing[],
  instant: string | undefined
): TripListing | undefined {
  if (!instant) return undefined;
  const day = localDay(new Date(instant));
  return trips
    .filter(isOpenTrip)
    .find(
      ({ trip: { startDate, endDate = day } }) =>
        startDate && startDate <= day && day <= endDate
    );
}
