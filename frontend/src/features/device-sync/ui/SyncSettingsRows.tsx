import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncSummary } from '@/entities/sync';
import { Row } from '@/shared/ui/Row';
import { SectionTitle } from '@/shared/ui/SectionTitle';

import {
  DeviceSyncSwitch,
  type DeviceSyncSwitchProps,
} from './DeviceSyncSwitch';

interface SyncSettingsRowsProps extends DeviceSyncSwitchProps {
  onOpenDetails: () => void;
}

export function SyncSettingsRows({
  onOpenDetails,
  ...props
}: SyncSettingsRowsProps) {
  const { t } = useTranslation('sync');
  const summary = useSyncSummary(props.status);
  return (
    <View className="gap-1">
      <SectionTitle title={t('section')} />
      <DeviceSyncSwitch {...props} testID="settings-sync-switch" />
      <Row
        chevron
        icon="devices"
        title={t('title')}
        subtitle={props.status.isInUse ? summary.join('\n') : t('detailsHint')}
        onPress={onOpenDetails}
        testID="settings-sync"
      />
    </View>
  );
}
