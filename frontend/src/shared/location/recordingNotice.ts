import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';
import {
  RECORDING_NOTICE,
  showInForeground,
} from '@/shared/notifications/showInForeground';

import type { RecordingNotice } from './fixSourceTypes';

/** Android hides the location service's own notification without this, and asks only once a channel exists. */
export async function askToNotify({ channelName }: RecordingNotice) {
  await Notifications.setNotificationChannelAsync(RECORDING_NOTICE, {
    name: channelName,
    importance: Notifications.AndroidImportance.LOW,
  });
  await whileSystemScreenIsOpen(() => Notifications.requestPermissionsAsync());
}

export async function showNotice({ title, body }: RecordingNotice) {
  if (Platform.OS === 'android') return;
  showInForeground();
  await Notifications.scheduleNotificationAsync({
    identifier: RECORDING_NOTICE,
    content: { title, body },
    trigger: null,
  });
}

export const dismissNotice = () =>
  Notifications.dismissNotificationAsync(RECORDING_NOTICE);
