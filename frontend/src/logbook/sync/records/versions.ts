import {
  entities,
  type Entity,
  isTombstone,
  parseVersion,
  type RecordOf,
  type Version,
} from '@camper/domain/records';
import type { WireChange } from '@camper/domain/sync';
import { dequal } from 'dequal';

import type { Row } from '../../store/buckets';
import { isInLineage, lineageOf } from '../../store/lineage';
import { isUnsavedTrack } from '../../store/pendingRows';

export interface Incoming {
  entity: Entity;
  version: Version;
}

/** `undefined` for what this app cannot store: an invalid record, or a kind that it does not know. */
export function readIncoming({
  entity: name,
  record,
}: WireChange): Incoming | undefined {
  const entity = entities.find((known) => known === name);
  const parsed = entity && parseVersion(entity, record);
  if (!entity || !parsed?.ok || isUnsavedTrack({ record: parsed.version }))
    return undefined;
  return { entity, version: parsed.version };
}

const BOOKKEEPING = ['updatedAt', 'rev', 'lineage', 'remotePath', 'order'];

export const contentOf = (version: Version): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(version).filter(
      ([name, value]) => value !== undefined && !BOOKKEEPING.includes(name)
    )
  );

/** Another device has restored `kept`, so nothing is left to decide here. */
export function isRestoredAs(kept: Version, incoming: Version): boolean {
  return (
    kept.id === incoming.id &&
    kept.rev !== incoming.rev &&
    dequal(contentOf(kept), contentOf(incoming))
  );
}

/** Whether `loser` holds an edit that whoever saved `winner` never saw. */
export function isLostEdit(
  loser: Version,
  winner: Row
): loser is RecordOf<Entity> {
  if (isTombstone(loser)) return false;
  const lineage = winner.pending?.lineage ?? lineageOf(winner.record);
  return (
    !isInLineage(lineage, loser) &&
    !dequal(contentOf(loser), contentOf(winner.record))
  );
}
