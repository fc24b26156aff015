import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import type { RecordingNotice } from './fixSourceTypes';

const IDENTIFIER = 'recording';

/** Android hides the location service's own notification without this, and asks only once a channel exists. */
export async function askToNotify({ channelName }: RecordingNotice) {
  await Notifications.setNotificationChannelAsync(IDENTIFIER, {
    name: channelName,
    importance: Notifications.AndroidImportance.LOW,
  });
  await whileSystemScreenIsOpen(() => Notifications.requestPermissionsAsync());
}

export async function showNotice({ title, body }: RecordingNotice) {
  if (Platform.OS === 'android') return;
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      // The app's own banner says the same.
      shouldShowBanner: request.identifier !== IDENTIFIER,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await Notifications.scheduleNotificationAsync({
    identifier: IDENTIFIER,
    content: { title, body },
    trigger: null,
  });
}

export const dismissNotice = () =>
  Notifications.dismissNotificationAsync(IDENTIFIER);
