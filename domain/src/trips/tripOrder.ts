import type { Trip, TripStatus } from '../records/index.ts';

interface RankedTrip {
  trip: Pick<Trip, 'id' | 'startDate' | 'endDate'>;
  status: TripStatus;
}

const RANK: Record<TripStatus, number> = { active: 0, planned: 1, finished: 2 };

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** The running trip, then those ahead with the nearest first, then the past with the latest first. */
export function compareTrips(a: RankedTrip, b: RankedTrip): number {
  if (a.status !== b.status) return RANK[a.status] - RANK[b.status];
  const isAhead = a.status === 'planned';
  const undated = isAhead ? '9999' : '0000';
  const dayOf = ({ trip }: RankedTrip) =>
    trip.startDate ?? trip.endDate ?? undated;
  const byDay = compareText(dayOf(a), dayOf(b)) * (isAhead ? 1 : -1);
  return byDay || compareText(a.trip.id, b.trip.id);
}
