import { paymentsOf } from '@camper/domain/accommodations';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AccommodationCard, AccommodationRow } from '@/entities/accommodation';
import type { EntryProps } from '@/features/accommodation-list';
import { useTripRecords } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

/** Reads its own payments, so that only the trips in view load their expenses. */
export const ListEntry = memo(function ListEntry({
  accommodation,
  isTonight,
  withYear,
}: EntryProps) {
  const { t } = useTranslation('accommodation');
  const { navigate } = useAppNavigation();
  const { id, tripId } = accommodation;
  const expenses = useTripRecords('expense', tripId);
  const entry = {
    accommodation,
    withYear,
    payments: expenses && paymentsOf(id, expenses),
    onPress: () =>
      navigate('AccommodationDetail', { tripId, accommodationId: id }),
    testID: 'accommodation-list-row',
  };
  return isTonight ? (
    <AccommodationCard {...entry} tag={t('tonight')} />
  ) : (
    <AccommodationRow {...entry} />
  );
});
