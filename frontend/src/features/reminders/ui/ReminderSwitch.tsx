import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openAppSettings } from '@/shared/device/appSettings';
import { useFormat } from '@/shared/i18n';
import { Notice } from '@/shared/ui/Notice';
import { SwitchRow } from '@/shared/ui/SwitchRow';

import { REMINDER_TIME, type ReminderProblem } from '../model/setting';

interface ReminderSwitchProps {
  isSupported: boolean;
  isOn: boolean;
  problem?: ReminderProblem;
  onChange: (isOn: boolean) => void;
}

export function ReminderSwitch({
  isSupported,
  isOn,
  problem,
  onChange,
}: ReminderSwitchProps) {
  const { t } = useTranslation(['accommodationDetail', 'common']);
  const time = useFormat().time(REMINDER_TIME);
  const settings = openAppSettings && {
    label: t('common:openSettings'),
    onPress: openAppSettings,
  };
  return (
    <View className="gap-2">
      <SwitchRow
        icon="bell-outline"
        label={t('reminders.title')}
        hint={t('reminders.description', { time })}
        disabledReason={isSupported ? undefined : t('reminders.unsupported')}
        value={isOn}
        onChange={onChange}
        testID="settings-reminders"
      />
      {problem && (
        <Notice
          tone="attention"
          message={t(`reminders.${problem}`)}
          action={problem === 'denied' ? settings : undefined}
          testID="settings-reminders-problem"
        />
      )}
    </View>
  );
}
