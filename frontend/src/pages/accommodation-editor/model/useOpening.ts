import { addDays } from '@camper/domain/days';
import { useState } from 'react';

import {
  newAccommodation,
  type Start,
  startingTrip,
  tripWithHabits,
} from '@/features/accommodation-editor';
import {
  isOpenTrip,
  mayChange,
  type OpenTrip,
  type Subject,
  useSubject,
  useTripRecords,
  useTrips,
} from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { useParams } from '@/shared/navigation/useAppNavigation';

export function useWritableTrips(): OpenTrip[] {
  return useTrips()
    .filter(isOpenTrip)
    .filter(({ access }) => mayChange(access, 'accommodation'));
}

export interface Opening {
  subject: Subject<'accommodation'>;
  start: Start;
}

/** What the editor opens on: the stored record, or a new one filled in from the route and the trip. */
export function useOpening(): Opening | 'loading' | 'missing' {
  const params = useParams<'AccommodationEditor'>();
  const { tripId, accommodationId: id, intent } = params;
  const today = useToday();
  const trips = useWritableTrips();
  const hasLockedTrips = useTrips().some(({ locked }) => locked);
  const trip = startingTrip(params, trips);

  const named = useSubject('accommodation', { id, tripId });
  const blank = useSubject('accommodation', {});
  const earlier = useTripRecords(
    'accommodation',
    id ? undefined : tripWithHabits(trip, trips)?.id
  );
  // Kept from the first moment: the Save itself would otherwise shift it.
  const [first, setFirst] = useState<Start>();

  const subject = intent === 'again' ? blank : named;
  if (typeof named === 'string') return named;
  if (typeof subject === 'string') return subject;
  const { record } = subject;

  if (!first) {
    if (earlier) {
      setFirst(
        record ??
          newAccommodation({
            params,
            trip,
            hasLockedTrips,
            earlier,
            visit: named.record,
            today,
          })
      );
    }
    return 'loading';
  }
  if (!record) return { subject, start: first };
  const longer = addDays(first.checkOut, 1);
  const isExtended = intent === 'extend' && longer > record.checkOut;
  return {
    subject,
    start: isExtended ? { ...record, checkOut: longer } : record,
  };
}
