import { z } from 'zod';
import { create } from 'zustand';

import { definePreference } from '@/shared/storage/preferences';

/** On the device's clock, the day before a deadline. */
export const REMINDER_TIME = '09:00';

export const remindersPreference = definePreference(
  'reminders',
  z.boolean(),
  false
);

export type ReminderProblem = 'denied' | 'failed';

export const useReminderProblem = create<{ problem?: ReminderProblem }>(
  () => ({})
);
