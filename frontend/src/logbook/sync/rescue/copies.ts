import type { Trip } from '@camper/domain/records';

import type { Change } from '../../store/changes';
import type { Copy } from '../../store/removedWork';
import type { SyncParts } from '../parts';

const LINKS = [
  'id',
  'ownerId',
  'stageId',
  'trackId',
  'accommodationId',
  'coverPhotoId',
];

function relinked(
  { entity, record }: Copy,
  newIds: ReadonlyMap<unknown, string>
): Copy {
  const fields = Object.entries(record)
    .filter(([name]) => name !== 'remotePath' && name !== 'shareId')
    .map(([name, value]) => [
      name,
      (LINKS.includes(name) && newIds.get(value)) || value,
    ]);
  return { entity, record: Object.fromEntries(fields) };
}

/**
 * The records under new ids, linked among themselves as before, with copies of
 * their photo files. A photo whose image never reached this device is left out.
 */
export async function underNewIds(
  { logbook, photos }: SyncParts,
  originals: readonly Copy[]
): Promise<Copy[]> {
  const newIds = new Map<unknown, string>();
  const kept: Copy[] = [];
  for (const original of originals) {
    const { id } = original.record;
    const newId = logbook.newId();
    if (original.entity === 'photo' && !(await photos.copy(id, newId)))
      continue;
    newIds.set(id, newId);
    kept.push(original);
  }
  return kept.map((original) => relinked(original, newIds));
}

export function asPuts(copies: readonly Copy[]): Change[] {
  return copies.map((copy) => ({ action: 'put', ...copy }));
}

/** The changes that make a new trip like `trip`, holding copies of records that lay in it. */
export function intoNewTrip(
  trip: Trip,
  tripId: string,
  copies: readonly Copy[]
): Change[] {
  const ownCopy = copies.find(({ entity }) => entity === 'trip')?.record as
    Trip | undefined;
  const content = copies
    .filter(({ entity }) => entity !== 'trip')
    .map(({ entity, record }) => {
      const isTripPhoto = 'ownerType' in record && record.ownerType === 'trip';
      return {
        entity,
        record: { ...record, tripId, ...(isTripPhoto && { ownerId: tripId }) },
      };
    });
  const record = {
    ...trip,
    ...ownCopy,
    isProtected: trip.isProtected,
    id: tripId,
    coverPhotoId: ownCopy?.coverPhotoId,
    shareId: undefined,
  };
  return asPuts([{ entity: 'trip', record }, ...content]);
}
