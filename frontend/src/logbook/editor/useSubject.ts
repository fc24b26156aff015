import type { RecordOf, Trip } from '@camper/domain/records';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { deviceLogbook } from '../instance';
import { usePhotos, useTrip, useTripRecords, useVehicles } from '../read/hooks';
import { type EditableEntity, type Subject, toPhotoDraft } from './subject';

type Loaded<Found> = Found | 'loading' | 'missing';
type InTrip = Exclude<EditableEntity, 'trip' | 'vehicle'>;

/**
 * Loads the record that an editor opens; without an `id`, it is a new one. A
 * record or trip that is deleted while the editor is open stays its subject.
 */
export function useSubject<E extends InTrip>(
  entity: E,
  ids: { id?: string; tripId: string }
): Loaded<Subject<E> & { trip: Trip }>;
export function useSubject<E extends EditableEntity>(
  entity: E,
  ids: { id?: string; tripId?: string }
): Loaded<Subject<E>>;
export function useSubject<E extends EditableEntity>(
  entity: E,
  ids: { id?: string; tripId?: string }
): Loaded<Subject<E>> {
  const { id } = ids;
  const tripId = entity === 'trip' ? id : ids.tripId;
  const listing = useTrip(tripId);
  const trip = listing?.locked === false ? listing.trip : undefined;
  const vehicles = useVehicles();
  const inTrip = useTripRecords(entity as InTrip, id && ids.tripId);
  const photos = usePhotos(tripId, id);
  const isUnlocked = useStore(deviceLogbook.locks, ({ unlocked }) =>
    unlocked.has(tripId ?? '')
  );

  const candidates =
    entity === 'vehicle' ? vehicles : entity === 'trip' ? [trip] : inTrip;
  const record = candidates?.find((each) => id && each?.id === id) as
    RecordOf<E> | undefined;
  const isFound = !!(record || !id) && !!(trip || !tripId);
  const current = useMemo(
    () =>
      photos && isFound
        ? { entity, record, trip, photos: photos.map(toPhotoDraft) }
        : undefined,
    [entity, isFound, record, trip, photos]
  );
  const [last, setLast] = useState((): Subject<E> | undefined => {
    const drafted = deviceLogbook.read
      .drafts()
      .find((draft) => !listing && tripId && draft.trip?.id === tripId);
    return current ?? (drafted && { entity, trip: drafted.trip, photos: [] });
  });
  if (current && current !== last) setLast(current);

  // Nothing else covers the form of a protected trip that has been deleted.
  const kept = last?.trip?.isProtected && !isUnlocked ? undefined : last;
  return current ?? kept ?? (inTrip && photos ? 'missing' : 'loading');
}
