import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { Fix, FixSource } from './fixSourceTypes';
import { askToNotify, dismissNotice, showNotice } from './recordingNotice';
import { toFixes } from './toFixes';

const TASK = 'record-route';

// The defaults are 100 m steps of an accuracy that the filter would drop.
const precision = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** Android refuses to start the service while a permission dialog still covers the app. */
function untilOnScreen(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** A recording goes on without its notification. */
const ignoreFailure = () => {};

const backgroundTask: FixSource = {
  runsInBackground: true,

  listen(onFixes) {
    // An error comes without data, and shows as fixes that stay away.
    defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK,
      ({ data }) => onFixes(toFixes(data?.locations ?? []))
    );
  },

  async start(notice) {
    await askToNotify(notice).catch(ignoreFailure);
    await untilOnScreen();
    await Location.startLocationUpdatesAsync(TASK, {
      ...precision,
      // A deferred batch lives only in memory.
      deferredUpdatesInterval: 2000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        killServiceOnDestroy: false,
      },
    });
    await showNotice(notice).catch(ignoreFailure);
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
    await dismissNotice().catch(ignoreFailure);
  },
};

/** Expo Go has no background location. */
function createForegroundWatch(): FixSource {
  let report: ((fixes: Fix[]) => unknown) | undefined;
  let watch: Location.LocationSubscription | undefined;
  return {
    runsInBackground: false,
    listen: (onFixes) => void (report = onFixes),
    async start() {
      watch = await Location.watchPositionAsync(precision, (location) =>
        report?.(toFixes([location]))
      );
    },
    async stop() {
      watch?.remove();
      watch = undefined;
    },
  };
}

export const fixSource = isRunningInExpoGo()
  ? createForegroundWatch()
  : backgroundTask;
