import type { Tombstone } from '../records/index.ts';

/** What the merge rule looks at in a record or a tombstone. */
export interface Stamped {
  updatedAt: string;
  rev?: string;
  deletedAt?: string | null;
}

/**
 * Whether `incoming` replaces `stored`. A tombstone beats any live version and
 * is never replaced; otherwise the later time wins, and `rev` breaks a tie.
 */
export function supersedes(incoming: Stamped, stored: Stamped): boolean {
  if (stored.deletedAt) return false;
  if (incoming.deletedAt) return true;
  const lead = Date.parse(incoming.updatedAt) - Date.parse(stored.updatedAt);
  return lead === 0 ? (incoming.rev ?? '') > (stored.rev ?? '') : lead > 0;
}

/** Whether both come from one save. Only a photo's `remotePath` can then differ. */
export function isSameSave(a: Stamped, b: Stamped): boolean {
  return (
    Boolean(a.deletedAt) === Boolean(b.deletedAt) &&
    a.rev === b.rev &&
    Date.parse(a.updatedAt) === Date.parse(b.updatedAt)
  );
}

/** The tombstone that a deleted trip leaves for a record that lay in it. */
export function deletedWithTrip(id: string, trip: Tombstone): Tombstone {
  const { updatedAt, deletedAt, rev } = trip;
  return { id, tripId: trip.id, updatedAt, deletedAt, ...(rev && { rev }) };
}
