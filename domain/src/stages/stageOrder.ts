import type { Day } from '../days/index.ts';
import type { Stage, Trip } from '../records/index.ts';

export const compareText = (a: string, b: string) =>
  Number(a > b) - Number(a < b);

/** Two devices can pick the same `order`; the id then gives both the same list. */
export function compareStages(a: Stage, b: Stage): number {
  return (
    compareText(a.date, b.date) || a.order - b.order || compareText(a.id, b.id)
  );
}

/** Puts a stage after the others of its day. */
export function nextStageOrder(stages: readonly Stage[]): number {
  return stages.reduce((next, { order }) => Math.max(next, order + 1), 0);
}

/** The day that a new entry most likely has: today, or the trip's day nearest to it. */
export function nearestTripDay(
  { startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>,
  today: Day
): Day {
  if (startDate && today < startDate) return startDate;
  return endDate && today > endDate ? endDate : today;
}
