import { type Day, daysBetween } from '../days/index.ts';
import type { Accommodation, Trip } from '../records/index.ts';
import { type Booked, isCancelled, sleptIn } from './nights.ts';

type TripDates = Pick<Trip, 'startDate' | 'endDate'>;
type Listed = Booked & Pick<Accommodation, 'id'>;

/** Consecutive nights with the same accommodations: none in a gap, several when double-booked. */
export interface NightRun {
  from: Day;
  to: Day;
  nights: number;
  accommodationIds: string[];
}

export interface TripNights {
  /** Every night of the trip, in order. Its accommodations stand in for missing dates. */
  runs: NightRun[];
  total: number;
  covered: number;
  gaps: NightRun[];
  /** Also those outside the trip's dates. */
  doubleBookings: NightRun[];
}

export function isOutsideTrip(
  accommodation: Booked,
  { startDate, endDate }: TripDates
): boolean {
  if (isCancelled(accommodation)) return false;
  return (
    (startDate !== undefined && accommodation.checkIn < startDate) ||
    (endDate !== undefined && accommodation.checkOut > endDate)
  );
}

function runsBetween(days: Day[], inOrder: Listed[]): NightRun[] {
  const runs: NightRun[] = [];
  let present: Listed[] = [];
  let next = 0;
  for (let index = 1; index < days.length; index++) {
    const from = days[index - 1];
    const to = days[index];
    present = present.filter(({ checkOut }) => checkOut > from);
    while (inOrder[next]?.checkIn === from) present.push(inOrder[next++]);
    const accommodationIds = present.map(({ id }) => id);
    runs.push({ from, to, nights: daysBetween(from, to), accommodationIds });
  }
  return runs;
}

const sumNights = (runs: NightRun[]) =>
  runs.reduce((sum, { nights }) => sum + nights, 0);

export function tripNights(
  { startDate, endDate }: TripDates,
  accommodations: readonly Listed[]
): TripNights {
  const slept = sleptIn(accommodations);
  const days = new Set(slept.flatMap((each) => [each.checkIn, each.checkOut]));
  if (startDate) days.add(startDate);
  if (endDate) days.add(endDate);

  const all = runsBetween([...days].sort(), slept);
  const runs = all.filter(
    ({ from, to }) => from >= (startDate ?? from) && to <= (endDate ?? to)
  );
  const gaps = runs.filter((run) => run.accommodationIds.length === 0);
  const total = sumNights(runs);
  return {
    runs,
    total,
    covered: total - sumNights(gaps),
    gaps,
    doubleBookings: all.filter((run) => run.accommodationIds.length > 1),
  };
}
