import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const cwd = join(__dirname, '../..');

// What Expo's plugins would write into the native projects.
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  )
)._internal.modResults;

test('Android asks only for what the app uses, and has room for the logbook', () => {
  const granted = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(granted.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '2048',
  });
});

test('iOS asks only for what the app uses, backs the logbook up, and has no push', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription')
  );
  expect(prompts.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(ios.entitlements).toEqual({});
});
