import { type Entity, type RecordOf, tripIdOf } from '@camper/domain/records';

import { deviceBucket } from './buckets';
import type { Transaction } from './transaction';

/** A version that met a different one, kept until the user restores or dismisses it. */
export interface OtherVersion {
  id: string;
  entity: Entity;
  tripId?: string;
  version: RecordOf<Entity>;
}

export const otherVersions = deviceBucket<OtherVersion>('otherVersions');

export async function keepOtherVersion(
  tx: Transaction,
  entity: Entity,
  version: RecordOf<Entity>
): Promise<void> {
  const id = `${version.id}/${version.rev ?? version.updatedAt}`;
  const tripId = tripIdOf(entity, version);
  (await tx.open(otherVersions)).put({
    record: { id, entity, tripId, version },
  });
}
