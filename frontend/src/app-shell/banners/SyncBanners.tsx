import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewCount, useSyncValue } from '@/logbook/sync';
import { navigationRef } from '@/shared/navigation/navigationRef';
import { Badge } from '@/shared/ui/Badge';
import { Notice } from '@/shared/ui/Notice';

const onNavigation = (listener: () => void) => {
  const stops = [
    navigationRef.addListener('state', listener),
    navigationRef.addListener('ready', listener),
  ];
  return () => stops.forEach((stop) => stop());
};
const routeName = (): string =>
  (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name) || '';

export function SyncBanners() {
  const { t } = useTranslation('sync');
  const route = useSyncExternalStore(onNavigation, routeName);
  const isWorkingOffline = useSyncValue((status) => status.isWorkingOffline);
  const needsRejoin = useSyncValue((status) => status.needsRejoin);
  const reviewCount = useReviewCount();
  // What asks for a decision waits until the user has saved or cancelled.
  const isEditing = route.endsWith('Editor');

  return (
    <>
      {isWorkingOffline && (
        <Badge
          tone="attention"
          icon="cloud-off-outline"
          label={t('offline')}
          className="self-center"
          testID="shell-offline"
        />
      )}
      {needsRejoin && !isEditing && route !== 'DeviceSync' && (
        <Notice
          tone="attention"
          message={t('rejoin.banner')}
          action={{
            label: t('rejoin.action'),
            onPress: () => navigationRef.navigate('DeviceSync'),
          }}
          testID="shell-rejoin"
        />
      )}
      {reviewCount > 0 && !isEditing && route !== 'OtherVersions' && (
        <Notice
          tone="selected"
          icon="history"
          message={t('newer')}
          action={{
            label: t('review'),
            onPress: () => navigationRef.navigate('OtherVersions'),
          }}
          testID="shell-newer-version"
        />
      )}
    </>
  );
}
