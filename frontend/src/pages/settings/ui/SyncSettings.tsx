import { SyncSettingsRows } from '@/features/device-sync';
import { sync, useSyncStatus } from '@/logbook/sync';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

export function SyncSettings() {
  const { navigate } = useAppNavigation();
  return (
    <SyncSettingsRows
      status={useSyncStatus()}
      onDeviceSyncChange={sync.setDeviceSync}
      onOpenDetails={() => navigate('DeviceSync')}
    />
  );
}
