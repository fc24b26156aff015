import type { Device } from '@camper/domain/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProblemNotice, useSyncCommand } from '@/entities/sync';
import { useFormat } from '@/shared/i18n';
import { Button } from '@/shared/ui/Button';
import { Confirmation } from '@/shared/ui/Confirmation';
import { Row } from '@/shared/ui/Row';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { Spinner } from '@/shared/ui/Spinner';
import { Text } from '@/shared/ui/Text';

export interface DeviceListProps {
  devices: readonly Device[] | 'loading' | 'failed';
  onUnlink: (deviceId: string) => Promise<void>;
}

export function DeviceList({ devices, onUnlink }: DeviceListProps) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const command = useSyncCommand();
  const [chosen, setChosen] = useState<Device>();
  const listed = typeof devices === 'string' ? [] : devices;
  const nameOf = ({ isCurrent, platform }: Device) =>
    t(`devices.${isCurrent ? 'current' : (platform ?? 'unknown')}`);
  const consequence =
    listed.length === 1 ? 'last' : chosen?.isCurrent ? 'current' : 'other';

  async function unlink() {
    if (chosen) await command.run(() => onUnlink(chosen.deviceId));
    setChosen(undefined);
  }

  return (
    <View className="gap-1">
      <SectionTitle title={t('devices.title')} />
      {devices === 'loading' && <Spinner />}
      {devices === 'failed' && (
        <Text variant="note" tone="secondary">
          {t('devices.failed')}
        </Text>
      )}
      {listed.map((device) => (
        <Row
          key={device.deviceId}
          icon={device.platform === 'web' ? 'monitor' : 'cellphone'}
          title={nameOf(device)}
          subtitle={t('devices.since', {
            time: format.instant(device.createdAt),
          })}
          action={
            <Button
              compact
              variant="link"
              label={t('devices.unlink')}
              aria-label={t('devices.unlinkNamed', { name: nameOf(device) })}
              onPress={() => setChosen(device)}
              testID={
                device.isCurrent
                  ? 'device-sync-unlink-self'
                  : 'device-sync-unlink'
              }
            />
          }
          testID="device-sync-device"
        />
      ))}
      <ProblemNotice
        problem={command.problem}
        testID="device-sync-unlink-problem"
      />
      <Confirmation
        open={!!chosen}
        title={t('devices.question')}
        message={t(`devices.consequence.${consequence}`)}
        actions={[
          {
            label: t('devices.unlink'),
            danger: true,
            busy: command.isRunning,
            onPress: unlink,
          },
        ]}
        onClose={() => setChosen(undefined)}
        testID="device-sync-unlinking"
      />
    </View>
  );
}
