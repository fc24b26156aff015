import { ReminderSwitch, useReminderSetting } from '@/features/reminders';

export function ReminderSettings() {
  return <ReminderSwitch {...useReminderSetting()} />;
}
