import {
  entities,
  isTripEntity,
  parseVersion,
  type Version,
} from '@camper/domain/records';
import {
  MAX_RECORD_BYTES,
  type PushResult,
  type RefusalCause,
  type WireChange,
} from '@camper/domain/sync';

import { mayRead, type Caller } from '../../http/access.ts';
import { rowOf, type Row } from './rows.ts';

const MAX_NESTING = 16;
// A wrong clock is tolerated, but near the year 9999 no later edit could be dated.
const MAX_CLOCK_LEAD_MS = 100 * 365 * 24 * 60 * 60_000;

export type Admitted = { row: Row; version: Version };

export function refusal(
  id: string,
  cause: RefusalCause,
  field?: string
): PushResult {
  return { id, status: 'refused', cause, field };
}

function nestsDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    depth === 0 ||
    Object.values(value).some((inner) => nestsDeeperThan(depth - 1, inner))
  );
}

function withoutDeviceFields(photo: object): object {
  return { ...photo, remotePath: undefined, localUri: undefined };
}

/** Everything that can be said about a change without reading the database. */
export function admitChange(
  caller: Caller,
  { entity: name, record }: WireChange
): Admitted | PushResult {
  const id = 'id' in record && typeof record.id === 'string' ? record.id : '';
  const entity = entities.find((known) => known === name);
  if (!entity) return refusal(id, 'unknownEntity');
  if (nestsDeeperThan(MAX_NESTING, record)) return refusal(id, 'tooLarge');

  const parsed = parseVersion(
    entity,
    entity === 'photo' ? withoutDeviceFields(record) : record
  );
  if (!parsed.ok) return refusal(id, 'invalid', parsed.field);
  const { version } = parsed;
  if (Date.parse(version.updatedAt) > Date.now() + MAX_CLOCK_LEAD_MS) {
    return refusal(id, 'invalid', 'updatedAt');
  }
  if (entity === 'track' && 'state' in version && version.state !== 'saved') {
    return refusal(id, 'invalid', 'state');
  }

  const row = rowOf(entity, version);
  if (caller.share && !(isTripEntity(entity) && mayRead(caller, row))) {
    return refusal(id, 'forbidden');
  }
  if (isTripEntity(entity) && row.id === row.tripId) {
    return refusal(id, 'idTaken');
  }
  if (row.size > MAX_RECORD_BYTES) return refusal(id, 'tooLarge');
  return { row, version };
}
