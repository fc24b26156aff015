import { useTranslation } from 'react-i18next';

import { StatisticsScreen } from '@/features/accommodation-statistics';
import { hasAccommodations, useAllRecords } from '@/logbook';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';

export function AccommodationStatisticsPage() {
  const { t } = useTranslation('accommodationList');
  const { navigate } = useAppNavigation();
  const help = useHelp();
  const { records, complete, lockedTrips } = useAllRecords(
    'accommodation',
    hasAccommodations
  );
  if (!complete) return <AbsentPage state="loading" />;
  return (
    <StatisticsScreen
      header={<PageHeader title={t('statistics.title')} />}
      accommodations={records}
      lockedTrips={lockedTrips}
      help={help}
      onNew={() => navigate('AccommodationEditor')}
    />
  );
}
