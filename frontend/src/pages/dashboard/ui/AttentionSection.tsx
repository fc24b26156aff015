import {
  mayNeedAttention,
  needingAttention,
} from '@camper/domain/accommodations';
import { useCallback } from 'react';

import { AttentionList } from '@/features/attention';
import { type OpenTrip, useAllRecords } from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

export function AttentionSection() {
  const { navigate } = useAppNavigation();
  const today = useToday();
  const ofTrip = useCallback(
    ({ summary }: OpenTrip) => mayNeedAttention(summary.accommodations, today),
    [today]
  );
  const accommodations = useAllRecords('accommodation', ofTrip);
  const expenses = useAllRecords('expense', ofTrip);
  // Until its payments are there, a paid balance would show as due.
  if (!expenses.complete) return null;

  return (
    <AttentionList
      matters={needingAttention(
        accommodations.records,
        expenses.records,
        today
      )}
      today={today}
      onOpen={({ tripId, id }) =>
        navigate('AccommodationDetail', { tripId, accommodationId: id })
      }
    />
  );
}
