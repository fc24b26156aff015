import { useTranslation } from 'react-i18next';

import { deviceReminders } from '@/shared/notifications';

import { remindersPreference, useReminderProblem } from './setting';

export function useReminderSetting() {
  const { t } = useTranslation('accommodationDetail');

  async function change(isOn: boolean) {
    if (isOn && !(await deviceReminders.askPermission(t('reminders.title')))) {
      useReminderProblem.setState({ problem: 'denied' });
    } else {
      await remindersPreference.set(isOn);
    }
  }

  return {
    isSupported: deviceReminders.isSupported,
    isOn: remindersPreference.useValue(),
    problem: useReminderProblem(({ problem }) => problem),
    onChange: (isOn: boolean) =>
      change(isOn).catch(() =>
        useReminderProblem.setState({ problem: 'failed' })
      ),
  };
}
