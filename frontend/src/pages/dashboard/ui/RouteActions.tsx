import { useTranslation } from 'react-i18next';

import { requestStart } from '@/features/routes';
import { useRecordingStatus } from '@/logbook/recorder';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { QuickAction } from '@/shared/ui/QuickAction';

export function RouteActions() {
  const { t } = useTranslation(['tracking', 'gpx']);
  const { navigate } = useAppNavigation();
  const status = useRecordingStatus();

  function track() {
    if (!status) requestStart();
    navigate('Tracking', status && { tripId: status.tripId });
  }

  return (
    <>
      <QuickAction
        icon="record-circle-outline"
        label={t(status ? 'title' : 'start')}
        onPress={track}
        testID="dashboard-start-tracking"
      />
      <QuickAction
        icon="file-import-outline"
        label={t('gpx:import')}
        onPress={() => navigate('GpxImport')}
        testID="dashboard-import-gpx"
      />
    </>
  );
}
