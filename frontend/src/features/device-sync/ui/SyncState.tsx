import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProblemNotice, useSyncCommand, useSyncSummary } from '@/entities/sync';
import type { SyncStatus } from '@/logbook/sync';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { Tile } from '@/shared/ui/Tile';

export interface SyncStateProps {
  status: SyncStatus;
  onSyncNow: () => Promise<void>;
}

export function SyncState({ status, onSyncNow }: SyncStateProps) {
  const { t } = useTranslation('sync');
  const command = useSyncCommand();
  const [last, ...waiting] = useSyncSummary(status);
  const { problem, photoProblem, needsRejoin, isWorkingOffline, isOnline } =
    status;
  const details = waiting.length > 0 ? waiting : [t('status.nothingWaits')];
  if (isWorkingOffline)
    details.push(isOnline ? t('status.backingOff') : t('status.noNetwork'));
  return (
    <View className="gap-2">
      <Tile className="gap-1" testID="device-sync-status">
        <Text bold>{last}</Text>
        {details.map((line) => (
          <Text key={line} variant="note" tone="secondary">
            {line}
          </Text>
        ))}
      </Tile>
      {!needsRejoin && (
        <ProblemNotice
          problem={problem}
          title={t('status.failed')}
          testID="device-sync-problem"
        />
      )}
      {!problem && (
        <ProblemNotice
          problem={photoProblem}
          title={t('status.photoFailed')}
          testID="device-sync-photo-problem"
        />
      )}
      <Button
        variant="outline"
        icon="sync"
        label={t('syncNow')}
        busy={command.isRunning}
        onPress={() => command.run(onSyncNow)}
        testID="device-sync-now"
      />
    </View>
  );
}
