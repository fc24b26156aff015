export { deviceReminders } from './deviceReminders';
export type { Reminder } from './types';
