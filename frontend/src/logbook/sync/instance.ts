import { platforms } from '@camper/domain/sync';
import { AppState, Platform } from 'react-native';

import { api } from '@/shared/api';
import { defaultServerUrl } from '@/shared/api/defaultServerUrl';
import { watchNetwork } from '@/shared/device/watchNetwork';
import { photoFiles } from '@/shared/photos/files/photoFiles';
import { deviceSecrets } from '@/shared/secrets/deviceSecrets';

import { deviceLogbook } from '../instance';
import { createSync } from './createSync';
import { scheduleSync } from './schedule';

export const sync = createSync({
  logbook: deviceLogbook,
  api,
  secrets: deviceSecrets,
  photos: photoFiles,
  defaultServerUrl,
  platform: platforms.find((platform) => platform === Platform.OS),
});

/** Call once the logbook is open. Nothing waits for it; the result stops it. */
export function startSync(): () => void {
  const schedule = scheduleSync(sync);
  const stopWatching = watchNetwork(
    (isOnline) => void sync.setOnline(isOnline)
  );
  const appState = AppState.addEventListener('change', (state) =>
    schedule.setForeground(state === 'active')
  );
  schedule.setForeground(true);
  return () => {
    appState.remove();
    stopWatching();
    schedule.stop();
  };
}
