import { useTranslation } from 'react-i18next';

import { DashboardScreen } from '@/features/dashboard';
import { useTrips } from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';
import { IconButton } from '@/shared/ui/IconButton';
import { QuickAction } from '@/shared/ui/QuickAction';

import { AttentionSection } from './AttentionSection';
import { DashboardAd } from './DashboardAd';
import { RecoveredDrafts } from './RecoveredDrafts';
import { RouteActions } from './RouteActions';
import { TonightAction } from './TonightAction';
import { TonightSection } from './TonightSection';
import { YearTotals } from './YearTotals';

export function DashboardPage() {
  const { t } = useTranslation(['common', 'trips']);
  const { navigate } = useAppNavigation();
  const trips = useTrips();
  const newTrip = () => navigate('TripEditor');
  const settings = (
    <IconButton
      icon="cog-outline"
      label={t('settings')}
      onPress={() => navigate('Settings')}
      testID="dashboard-settings"
    />
  );
  return (
    <DashboardScreen
      header={<PageHeader title={t('tab.Dashboard')} last={settings} />}
      notices={<RecoveredDrafts />}
      hasTrips={trips.length > 0}
      featured={trips.find(
        (trip) => !trip.locked && trip.status !== 'finished'
      )}
      today={useToday()}
      quickActions={
        <>
          <RouteActions />
          <QuickAction
            icon="plus"
            label={t('trips:new')}
            onPress={newTrip}
            testID="dashboard-new-trip"
          />
          <TonightAction />
        </>
      }
      attention={<AttentionSection />}
      ad={<DashboardAd />}
      help={useHelp()}
      onOpenTrip={(tripId) => navigate('TripDetail', { tripId })}
      onNewTrip={newTrip}
    >
      <TonightSection />
      <YearTotals />
    </DashboardScreen>
  );
}
