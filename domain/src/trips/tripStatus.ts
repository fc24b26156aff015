import type { Day } from '../days/index.ts';
import type { Trip, TripStatus } from '../records/index.ts';

export function tripStatus(
  trip: Pick<Trip, 'status' | 'startDate' | 'endDate'>,
  today: Day,
  isRecording = false
): TripStatus {
  if (isRecording) return 'active';
  if (trip.status === 'finished') return 'finished';
  if (trip.endDate && today > trip.endDate) return 'finished';
  return trip.startDate && today >= trip.startDate ? 'active' : 'planned';
}
