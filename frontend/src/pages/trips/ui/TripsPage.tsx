import { useTranslation } from 'react-i18next';

import { TripListScreen } from '@/features/trip-list';
import { useTrips } from '@/logbook';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';
import { IconButton } from '@/shared/ui/IconButton';

import { TripsAd } from './TripsAd';

export function TripsPage() {
  const { t } = useTranslation(['common', 'trips']);
  const { navigate } = useAppNavigation();
  const join = (
    <IconButton
      icon="account-multiple-plus-outline"
      label={t('trips:join')}
      onPress={() => navigate('JoinTrip')}
      testID="trips-list-join"
    />
  );
  return (
    <TripListScreen
      header={<PageHeader title={t('tab.Trips')} actions={join} />}
      ad={<TripsAd />}
      trips={useTrips()}
      help={useHelp()}
      onOpenTrip={(tripId) => navigate('TripDetail', { tripId })}
      onNewTrip={() => navigate('TripEditor')}
    />
  );
}
