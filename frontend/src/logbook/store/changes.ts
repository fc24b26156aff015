import type { Entity, recordSchemas } from '@camper/domain/records';
import type { z } from 'zod';

/** A record as a caller hands it in; the commit stamps it. */
export type RecordInput<E extends Entity> = Omit<
  z.input<(typeof recordSchemas)[E]>,
  'updatedAt' | 'rev'
>;

export interface Change {
  action: 'put' | 'remove';
  entity: Entity;
  record: { id: string; tripId?: string };
}

export function put<E extends Entity>(
  entity: E,
  record: RecordInput<E> & { id: string }
): Change {
  return { action: 'put', entity, record };
}

/** Takes along what belongs to the record: a trip's content, photos, a track's points. */
export function remove(entity: Entity, record: Change['record']): Change {
  return { action: 'remove', entity, record };
}

export type RefusalCause = 'invalid' | 'deleted' | 'locked' | 'readOnly';

/** A commit that the logbook's rules refuse, as opposed to one that the storage failed. */
export class CommitRefusal extends Error {
  constructor(
    readonly reason: RefusalCause,
    detail: string = reason
  ) {
    super(detail);
  }
}
