import { useTranslation } from 'react-i18next';

import { exportTrip, takesTracks } from '@/features/routes';
import type { OpenTrip } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import type { MenuAction } from '@/shared/ui/ActionSheet';
import { showToast } from '@/shared/ui/toast';

export function useRouteActions(listing: OpenTrip): MenuAction[] {
  const { t } = useTranslation('gpx');
  const { navigate } = useAppNavigation();

  const importing: MenuAction = {
    icon: 'file-import-outline',
    label: t('import'),
    onPress: () => navigate('GpxImport', { tripId: listing.id }),
    testID: 'trip-detail-import-gpx',
  };
  const exporting: MenuAction = {
    icon: 'file-export-outline',
    label: t('export.action'),
    async onPress() {
      const outcome = await exportTrip(listing).catch(() => 'failed' as const);
      if (outcome !== 'shared') showToast(t(`export.${outcome}`));
    },
    testID: 'trip-detail-export-gpx',
  };
  return takesTracks(listing) ? [importing, exporting] : [exporting];
}
