import type { Entity, RecordOf, Version } from '@camper/domain/records';
import { isTombstone } from '@camper/domain/records';
import type { RefusalCause } from '@camper/domain/sync';
import type { TripSummary } from '@camper/domain/trips';

import type { Keyed, Pages } from './pages';

/** This device's part in a shared trip. */
export interface Membership {
  shareId: string;
  role: 'owner' | 'member';
  /** A member left or was revoked, so the copy is read-only. */
  ended?: boolean;
}

export interface Pending {
  baseRev?: string;
  /**
   * Absent for an edit that has yet to be sent. `sent` waits for a pull to
   * return it; `resend` was safe once, on a server that has lost it since.
   */
  stage?: 'sent' | 'resend';
  refused?: RefusalCause;
  /** A tombstone's lineage, which it cannot carry itself. */
  lineage?: string[];
}

/** A record with what only this device knows about it. */
export interface Row<E extends Entity = Entity> {
  record: Version<E>;
  /** Set while the record has a change that no server is known to hold. */
  pending?: Pending;
  /** This device made the version. */
  isOwnEdit?: boolean;
  /** On a trip's row. */
  membership?: Membership;
  /** On a trip's row: protection was removed elsewhere, and holds here until one unlock. */
  remainsLocked?: boolean;
}

export type EntityCounts = Partial<Record<Entity, number>>;

/** A trip as start-up reads it. Derived from the trip's own buckets. */
export interface IndexRow extends Row<'trip'> {
  summary?: TripSummary;
  /** How many rows of each of the trip's buckets are due to be sent. */
  pendingCounts?: EntityCounts;
  refusedCounts?: EntityCounts;
  /** Photos whose image has not reached the server. */
  uploadCount?: number;
}

/** Names a list of rows that is loaded and written together. */
export interface Bucket<R extends Keyed = Keyed> {
  key: string;
  entity?: Entity;
  tripId?: string;
  /** Never set; it carries the rows' type. */
  row?: R;
}

/** Vehicles need no `tripId`; a trip's own record lies under its id. */
export function recordBucket<E extends Entity>(
  entity: E,
  tripId?: string
): Bucket<Row<E>> {
  return entity === 'vehicle'
    ? { key: 'logbook/vehicle', entity }
    : { key: `trip/${tripId}/${entity}`, entity, tripId };
}

/** For values that stay on this device, yet change in one step with records. */
export function deviceBucket<T extends { id: string }>(
  name: string
): Bucket<{ record: T }> {
  return { key: `device/${name}` };
}

export const tripIndex: Bucket<IndexRow> = { key: 'logbook/index' };

export function tripIdInKey(key: string): string | undefined {
  return /^trip\/([^/]+)\//.exec(key)?.[1];
}

/** Caches a view of pages, which never change once made. */
export function viewOfPages<R extends Keyed, V>(make: (rows: R[]) => V) {
  const views = new WeakMap<Pages<R>, V>();
  return (pages: Pages<R>): V => {
    if (!views.has(pages)) views.set(pages, make(pages.flat()));
    return views.get(pages) as V;
  };
}

export const rowsById = viewOfPages(
  (rows: Keyed[]) => new Map(rows.map((row) => [row.record.id, row]))
) as <R extends Keyed>(pages: Pages<R>) => ReadonlyMap<string, R>;

export function liveRecord<E extends Entity>(
  row: Row<E> | undefined
): RecordOf<E> | undefined {
  return row && !isTombstone(row.record) ? row.record : undefined;
}

export function liveRecords<E extends Entity>(
  rows: readonly Row<E>[]
): RecordOf<E>[] {
  return rows.flatMap((row) => liveRecord(row) ?? []) as RecordOf<E>[];
}
