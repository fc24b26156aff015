import { openSettings } from 'expo-linking';

/** Opens the app's page in the phone's settings. Absent in a browser. */
export const openAppSettings: (() => Promise<void>) | undefined = openSettings;
