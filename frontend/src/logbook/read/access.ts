import type { Entity, Trip } from '@camper/domain/records';

import { liveRecord, type Row } from '../store/buckets';

/** A member edits what is in a trip, but not the trip itself. */
export type TripAccess = 'owner' | 'member' | 'readOnly';

export function accessTo({ membership }: Row<'trip'>): TripAccess {
  if (membership?.role !== 'member') return 'owner';
  return membership.ended ? 'readOnly' : 'member';
}

export function mayChange(access: TripAccess, entity: Entity): boolean {
  return access === 'owner' || (access === 'member' && entity !== 'trip');
}

export function isLocked(
  row: Row<'trip'>,
  unlocked: ReadonlySet<string>
): boolean {
  const isProtected = liveRecord(row)?.isProtected || row.remainsLocked;
  return Boolean(isProtected) && !unlocked.has(row.record.id);
}

/** The trip, unless it is deleted, has not arrived, or is locked. */
export function readableTrip(
  row: Row<'trip'> | undefined,
  unlocked: ReadonlySet<string>
): Trip | undefined {
  return row && !isLocked(row, unlocked) ? liveRecord(row) : undefined;
}
