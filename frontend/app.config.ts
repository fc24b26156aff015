import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

import english from './locales/en.json';
import { version } from './package.json';

const LANGUAGES = ['de', 'en', 'fr', 'ru'];
const APP_ID = 'app.camperlogbook';
const prompts = english.ios;
const serverUrl = process.env.EXPO_PUBLIC_BACKEND_URL;

// AsyncStorage's own cap on Android is 6 MB, which a few recorded drives fill.
const withRoomForTheLogbook: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter(
        (item) => !('key' in item) || item.key !== key
      ),
      { type: 'property', key, value: '2048' },
    ];
    return gradle;
  });

// expo-notifications asks for push, though all our notifications are local.
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const config: ExpoConfig = {
  name: 'Camper Logbook',
  slug: 'camper-logbook',
  scheme: 'camperlogbook',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`])
  ),
  extra: {
    serverUrl,
    tileUrl: process.env.TILE_URL,
    tileCredit: process.env.TILE_CREDIT,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: false,
      NSLocalNetworkUsageDescription: prompts.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    // Android's backup would carry settings only, and restore them without the logbook.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FF385C',
    },
    // The location task's persisted job crashes without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#161616' },
      },
    ],
    // A server at home may speak plain HTTP; Settings warns when one is entered.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-camera',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#E00B41' },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: prompts.NSFaceIDUsageDescription },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: prompts.NSFaceIDUsageDescription },
    ],
  ],
};

export default withoutPush(withRoomForTheLogbook(config));
