import type { DeviceReminders } from './types';

/** A closed page can only be woken through a push service, and the app uses none. */
export const deviceReminders: DeviceReminders = {
  isSupported: false,
  isAllowed: async () => false,
  askPermission: async () => false,
  replaceAll: async () => {},
  onTap: () => () => {},
};
