import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

import type { Destination } from '../model/useDestination';
import { TripFields } from './TripFields';

interface StartScreenProps {
  header: ReactNode;
  notices: ReactNode;
  destination: Destination;
  isStarting: boolean;
  onStart: () => void;
}

export function StartScreen({
  header,
  notices,
  destination,
  isStarting,
  onStart,
}: StartScreenProps) {
  const { t } = useTranslation('tracking');
  const hasTrips = destination.trips.length > 0;
  return (
    <ScreenFrame
      scroll
      header={header}
      footer={
        <Button
          icon="record-circle-outline"
          label={t('start')}
          busy={isStarting}
          onPress={onStart}
          testID="tracking-start"
        />
      }
      testID="tracking-ready"
    >
      {notices}
      <StateView
        icon="map-marker-path"
        title={t('ready.title')}
        message={t(hasTrips ? 'ready.chooseTrip' : 'ready.createTrip')}
      />
      <TripFields destination={destination} testID="tracking" />
    </ScreenFrame>
  );
}
