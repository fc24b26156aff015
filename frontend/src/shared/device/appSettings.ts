import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

/** Absent in a browser. */
export type SettingsLink = (() => Promise<void>) | undefined;

export const openAppSettings: SettingsLink = () => openSettings();

/** The phone's main location switch. iOS lets an app open only its own page. */
export const openLocationSettings: SettingsLink = () =>
  Platform.OS === 'android'
    ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings();
