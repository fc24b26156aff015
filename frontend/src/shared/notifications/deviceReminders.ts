import * as Notifications from 'expo-notifications';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import { showInForeground } from './showInForeground';
import type { DeviceReminders, Reminder } from './types';

const CHANNEL = 'reminders';
const PREFIX = 'reminder/';

/** iOS keeps 64 pending notifications. Later ones move up as the app is used. */
const MAX_PENDING = 60;

const identifierOf = ({ id }: Reminder) => PREFIX + id;

const nameChannel = (name: string) =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

async function withdrawAllBut(reminders: Reminder[]): Promise<void> {
  const kept = new Set(reminders.map(identifierOf));
  const isStale = (identifier: string) =>
    identifier.startsWith(PREFIX) && !kept.has(identifier);

  for (const {
    identifier,
  } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isStale(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const {
    request,
  } of await Notifications.getPresentedNotificationsAsync()) {
    if (isStale(request.identifier)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

function schedule(reminder: Reminder): Promise<string> {
  const { title, body, data, at } = reminder;
  return Notifications.scheduleNotificationAsync({
    identifier: identifierOf(reminder),
    content: { title, body, data },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });
}

export const deviceReminders: DeviceReminders = {
  isSupported: true,

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async askPermission(channelName) {
    await nameChannel(channelName);
    const { granted } = await whileSystemScreenIsOpen(() =>
      Notifications.requestPermissionsAsync()
    );
    return granted;
  },

  async replaceAll(reminders, channelName) {
    const now = Date.now();
    const past = reminders.filter(({ at }) => at <= now);
    const upcoming = reminders
      .filter(({ at }) => at > now)
      .sort((a, b) => a.at - b.at)
      .slice(0, MAX_PENDING);
    await withdrawAllBut([...past, ...upcoming]);
    if (upcoming.length === 0) return;

    showInForeground();
    await nameChannel(channelName);
    for (const reminder of upcoming) await schedule(reminder);
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      const request = response?.notification.request;
      if (!request?.identifier.startsWith(PREFIX)) return;
      Notifications.clearLastNotificationResponse();
      listener(request.content.data ?? {});
    }
    report(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
