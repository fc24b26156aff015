import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/features/partner-ads';
import { VehicleListScreen } from '@/features/vehicles';
import { useVehicles } from '@/logbook';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';

export function VehiclesPage() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <VehicleListScreen
      header={<PageHeader title={t('tab.Vehicles')} />}
      ad={<AdSlot area="vehicles" className="mb-2" />}
      vehicles={useVehicles()}
      help={useHelp()}
      onOpen={(vehicleId) => navigate('VehicleEditor', { vehicleId })}
      onNew={() => navigate('VehicleEditor')}
    />
  );
}
