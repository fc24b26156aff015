import {
  byCheckIn,
  compareDays,
  isOutsideTrip,
  type NightRun,
  type TripNights,
} from '@camper/domain/accommodations';
import type { Day } from '@camper/domain/days';
import type { Accommodation, Trip } from '@camper/domain/records';

export type ItineraryEntry = { key: string; day: Day } & (
  | { type: 'gap'; gap: NightRun }
  | {
      type: 'accommodation';
      accommodation: Accommodation;
      flag?: 'outside' | 'doubleBooked';
    }
);

/** A trip's accommodations in order, with its gaps between them. */
export function itineraryOf(
  trip: Trip,
  accommodations: readonly Accommodation[],
  { gaps, doubleBookings }: TripNights
): ItineraryEntry[] {
  const doubled = new Set(
    doubleBookings.flatMap((run) => run.accommodationIds)
  );
  function flagOf(accommodation: Accommodation) {
    if (isOutsideTrip(accommodation, trip)) return 'outside';
    return doubled.has(accommodation.id) ? 'doubleBooked' : undefined;
  }
  const entries: ItineraryEntry[] = [...accommodations]
    .sort(byCheckIn)
    .map((accommodation) => ({
      type: 'accommodation',
      key: accommodation.id,
      day: accommodation.checkIn,
      accommodation,
      flag: flagOf(accommodation),
    }));
  for (const gap of gaps)
    entries.push({ type: 'gap', key: `gap ${gap.from}`, day: gap.from, gap });
  return entries.sort((a, b) => compareDays(a.day, b.day));
}
