import type { RecordOf } from '@camper/domain/records';
import { useMemo, useState } from 'react';

import { usePhotos, useTripRecords } from '../read/hooks';
import { useRead } from '../read/useRead';
import { type EditableEntity, type Subject, toPhotoDraft } from './subject';

/**
 * Loads the record that an editor opens; without an `id`, it is a new one.
 * A record that is deleted while the editor is open stays its subject.
 */
export function useSubject<E extends EditableEntity>(
  entity: E,
  { id, tripId }: { id?: string; tripId?: string }
): Subject<E> | 'loading' | 'missing' {
  const ownTripId = entity === 'trip' ? id : tripId;
  const inTrip = useTripRecords(
    entity as Exclude<E, 'trip' | 'vehicle'>,
    entity === 'trip' || entity === 'vehicle' ? undefined : id && tripId
  );
  const photos = usePhotos(ownTripId, id);
  const stored = useRead((read) => {
    if (!id) return undefined;
    if (entity === 'vehicle')
      return read.vehicles().find((one) => one.id === id);
    if (entity !== 'trip') return inTrip?.find((one) => one.id === id);
    const listing = read.trip(id);
    return listing?.locked === false ? listing.trip : undefined;
  }) as RecordOf<E> | undefined;

  const current = useMemo(
    () =>
      photos && (stored || !id)
        ? { entity, record: stored, photos: photos.map(toPhotoDraft) }
        : undefined,
    [entity, id, stored, photos]
  );
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);

  return current ?? last ?? (inTrip && photos ? 'missing' : 'loading');
}
