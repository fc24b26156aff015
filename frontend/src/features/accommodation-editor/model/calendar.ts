import {
  type Booked,
  type Dated,
  sleptIn,
} from '@camper/domain/accommodations';
import {
  addDays,
  type Day,
  dayFromParts,
  utcMidnight,
  yearOf,
} from '@camper/domain/days';

export type RangeEnd = keyof Dated;

export function firstOfMonth(day: Day, monthsLater = 0): Day {
  const months = yearOf(day) * 12 + Number(day.slice(5, 7)) - 1 + monthsLater;
  return dayFromParts(Math.floor(months / 12), (months % 12) + 1, 1);
}

/** Always six weeks, so that the calendar keeps its height. `firstWeekday` 0 is Sunday. */
export function weeksOf(month: Day, firstWeekday: number): Day[][] {
  const first = firstOfMonth(month);
  const weekday = new Date(utcMidnight(first)).getUTCDay();
  const start = addDays(first, -((weekday - firstWeekday + 7) % 7));
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => addDays(start, week * 7 + day))
  );
}

/** The range is whole after every tap: a check-in brings one night with it, until a check-out is chosen. */
export function afterTap(
  { checkIn }: Dated,
  choosing: RangeEnd,
  day: Day
): { range: Dated; choosing: RangeEnd } {
  return choosing === 'checkOut' && day >= checkIn
    ? { range: { checkIn, checkOut: day }, choosing: 'checkIn' }
    : {
        range: { checkIn: day, checkOut: addDays(day, 1) },
        choosing: 'checkOut',
      };
}

/** Those that share a night with the range. */
export function overlapping<T extends Booked>(
  range: Dated,
  others: readonly T[]
): T[] {
  if (range.checkIn === range.checkOut) return [];
  return sleptIn(others).filter(
    ({ checkIn, checkOut }) =>
      checkIn < range.checkOut && range.checkIn < checkOut
  );
}
