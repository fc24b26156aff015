export { followDeadlines } from './model/followDeadlines';
export { useReminderSetting } from './model/useReminderSetting';
export { ReminderSwitch } from './ui/ReminderSwitch';
