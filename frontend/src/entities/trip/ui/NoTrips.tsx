import { useTranslation } from 'react-i18next';

import type { Action } from '@/shared/ui/action';
import { StateView } from '@/shared/ui/StateView';

interface NoTripsProps {
  onNewTrip: () => void;
  help: Action;
  testID: string;
}

export function NoTrips({ onNewTrip, help, testID }: NoTripsProps) {
  const { t } = useTranslation('trips');
  return (
    <StateView
      icon="map-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('new'),
        onPress: onNewTrip,
        testID: `${testID}-new-trip`,
      }}
      secondAction={help}
      testID={testID}
    />
  );
}
