import {
  leavingToday,
  mayHoldTonight,
  tonightsAccommodation,
} from '@camper/domain/accommodations';
import { useCallback } from 'react';

import { TonightCard } from '@/features/tonight';
import { mayChange, type OpenTrip, useAllRecords, useTrip } from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

export function TonightSection() {
  const { navigate } = useAppNavigation();
  const today = useToday();
  const ofTrip = useCallback(
    ({ summary }: OpenTrip) => mayHoldTonight(summary.accommodations, today),
    [today]
  );
  const { records } = useAllRecords('accommodation', ofTrip);
  const tonight = tonightsAccommodation(records, today);
  const accommodation = tonight ?? leavingToday(records, today);
  const listing = useTrip(accommodation?.tripId);
  if (!accommodation || listing?.locked !== false) return null;

  const params = { tripId: listing.id, accommodationId: accommodation.id };
  const extend = () =>
    navigate('AccommodationEditor', { ...params, intent: 'extend' });
  return (
    <TonightCard
      accommodation={accommodation}
      isLeaving={!tonight}
      onOpen={() => navigate('AccommodationDetail', params)}
      onExtend={mayChange(listing.access, 'accommodation') ? extend : undefined}
    />
  );
}
