import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StartScreen, useDestination } from '@/features/routes';
import type { TripListing } from '@/logbook';
import type { TripChoice } from '@/logbook/recorder';
import { PageHeader } from '@/shared/navigation/PageHeader';

interface StartViewProps {
  trips: TripListing[];
  suggestedTripId?: string;
  notices: ReactNode;
  isStarting: boolean;
  onStart: (trip: TripChoice) => void;
}

export function StartView({
  trips,
  suggestedTripId,
  onStart,
  ...screen
}: StartViewProps) {
  const { t } = useTranslation('tracking');
  const destination = useDestination(trips, suggestedTripId);

  function start() {
    const trip = destination.submit();
    if (trip) onStart(trip);
  }

  return (
    <StartScreen
      {...screen}
      header={<PageHeader title={t('title')} />}
      destination={destination}
      onStart={start}
    />
  );
}
