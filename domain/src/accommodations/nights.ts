import { type Day, dayFromParts, daysBetween, yearOf } from '../days/index.ts';
import type { Accommodation } from '../records/index.ts';

export type Dated = Pick<Accommodation, 'checkIn' | 'checkOut'>;
export type Booked = Dated & Pick<Accommodation, 'bookingStatus'>;

/** The nights from the evening of the first day to the morning of the second. */
export type NightSpan = [from: Day, to: Day];

export function nightsOf({ checkIn, checkOut }: Dated): number {
  return Math.max(0, daysBetween(checkIn, checkOut));
}

export function isCancelled({
  bookingStatus,
}: Pick<Accommodation, 'bookingStatus'>): boolean {
  return bookingStatus === 'cancelled';
}

export function compareDays(a: Day, b: Day): number {
  return a < b ? -1 : Number(a > b);
}

export function byCheckIn(a: Dated, b: Dated): number {
  return (
    compareDays(a.checkIn, b.checkIn) || compareDays(a.checkOut, b.checkOut)
  );
}

/** Those in which someone sleeps, in the order of arrival. */
export function sleptIn<T extends Booked>(accommodations: readonly T[]): T[] {
  return accommodations
    .filter((each) => !isCancelled(each) && each.checkIn < each.checkOut)
    .sort(byCheckIn);
}

/** Joins spans that overlap or touch, so that each night is in one of them. */
export function mergeSpans(spans: readonly NightSpan[]): NightSpan[] {
  const merged: NightSpan[] = [];
  const inOrder = [...spans].sort((a, b) => compareDays(a[0], b[0]));
  for (const [from, to] of inOrder) {
    const last = merged[merged.length - 1];
    if (!last || from > last[1]) merged.push([from, to]);
    else if (to > last[1]) last[1] = to;
  }
  return merged;
}

export function spansAway(accommodations: readonly Booked[]): NightSpan[] {
  return mergeSpans(
    sleptIn(accommodations).map((each) => [each.checkIn, each.checkOut])
  );
}

/** The part of a span that lies in a year. A night belongs to its evening. */
export function spanInYear(
  [from, to]: NightSpan,
  year?: number
): NightSpan | undefined {
  if (from >= to) return undefined;
  if (year === undefined) return [from, to];
  if (yearOf(from) > year || yearOf(to) < year) return undefined;
  const start = yearOf(from) < year ? dayFromParts(year, 1, 1) : from;
  const end = yearOf(to) > year ? dayFromParts(year + 1, 1, 1) : to;
  return start < end ? [start, end] : undefined;
}

export function countNights(
  spans: readonly NightSpan[],
  year?: number
): number {
  let nights = 0;
  for (const span of spans) {
    const part = spanInYear(span, year);
    if (part) nights += daysBetween(part[0], part[1]);
  }
  return nights;
}

/** A night booked twice counts once, and a cancelled one never. */
export function nightsAway(
  accommodations: readonly Booked[],
  year?: number
): number {
  return countNights(spansAway(accommodations), year);
}

function startOfNextMonth(day: Day): Day {
  const month = Number(day.slice(5, 7));
  return month === 12
    ? dayFromParts(yearOf(day) + 1, 1, 1)
    : dayFromParts(yearOf(day), month + 1, 1);
}

/** Nights away by `YYYY-MM`, oldest first. A month without any is absent. */
export function nightsByMonth(
  accommodations: readonly Booked[]
): Record<string, number> {
  const nights: Record<string, number> = {};
  for (const [from, to] of spansAway(accommodations)) {
    for (let start = from; start < to;) {
      const month = start.slice(0, 7);
      const end = to.startsWith(month) ? to : startOfNextMonth(start);
      nights[month] = (nights[month] ?? 0) + daysBetween(start, end);
      start = end;
    }
  }
  return nights;
}
