import { useTranslation } from 'react-i18next';

import { ProblemNotice, useSyncCommand } from '@/entities/sync';
import type { SyncStatus } from '@/logbook/sync';
import { SwitchRow } from '@/shared/ui/SwitchRow';

export interface DeviceSyncSwitchProps {
  status: SyncStatus;
  onDeviceSyncChange: (isOn: boolean) => Promise<void>;
}

export function DeviceSyncSwitch({
  status,
  onDeviceSyncChange,
  testID,
}: DeviceSyncSwitchProps & { testID: string }) {
  const { t } = useTranslation('sync');
  const command = useSyncCommand();
  const { deviceSync, serverUrl } = status;
  return (
    <>
      <SwitchRow
        icon="cloud-sync-outline"
        label={t('deviceSync')}
        hint={deviceSync ? t('onHint') : t('offHint')}
        disabledReason={
          serverUrl || deviceSync ? undefined : t('problem.noServer')
        }
        value={deviceSync}
        onChange={(isOn) => command.run(() => onDeviceSyncChange(isOn))}
        testID={testID}
      />
      <ProblemNotice problem={command.problem} testID={`${testID}-problem`} />
    </>
  );
}
