import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DeviceSyncScreen } from '@/features/device-sync';
import { mayHandOverLogbook } from '@/features/lock';
import { sync, useRefusedRecords, useSyncStatus } from '@/logbook/sync';
import { PageHeader } from '@/shared/navigation/PageHeader';

export function DeviceSyncPage() {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const refused = useRefusedRecords();
  // Each sync reads the list again, so a device shows up soon after it is linked.
  const devices = useQuery({
    queryKey: ['devices', status.serverUrl, status.lastSyncAt],
    queryFn: sync.listDevices,
    enabled: status.deviceSync && !status.needsRejoin,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (
    <DeviceSyncScreen
      header={<PageHeader title={t('title')} />}
      status={status}
      refused={Array.isArray(refused) ? refused : []}
      devices={devices.isError ? 'failed' : (devices.data ?? 'loading')}
      onDeviceSyncChange={sync.setDeviceSync}
      onSyncNow={sync.syncNow}
      onStartAnew={sync.startAnew}
      mayHandOver={mayHandOverLogbook}
      onCreateLinkCode={sync.createLinkCode}
      onLink={sync.linkDevice}
      onUnlink={sync.unlinkDevice}
      onServerChange={sync.setServerUrl}
    />
  );
}
