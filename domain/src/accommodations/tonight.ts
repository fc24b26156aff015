import type { Day } from '../days/index.ts';
import { type Booked, isCancelled, sleptIn } from './nights.ts';

export function isTonight(accommodation: Booked, today: Day): boolean {
  return (
    accommodation.checkIn <= today &&
    today < accommodation.checkOut &&
    !isCancelled(accommodation)
  );
}

/** Of several, the latest arrival wins, but a mere request only when there is nothing else. */
function likeliest<T extends Booked>(candidates: T[]): T | undefined {
  const latestFirst = sleptIn(candidates).reverse();
  return (
    latestFirst.find((each) => each.bookingStatus !== 'requested') ??
    latestFirst[0]
  );
}

export function tonightsAccommodation<T extends Booked>(
  accommodations: readonly T[],
  today: Day
): T | undefined {
  return likeliest(accommodations.filter((each) => isTonight(each, today)));
}

/** Where one woke up on the day of check-out, which is when most people decide to stay on. */
export function leavingToday<T extends Booked>(
  accommodations: readonly T[],
  today: Day
): T | undefined {
  return likeliest(accommodations.filter((each) => each.checkOut === today));
}
