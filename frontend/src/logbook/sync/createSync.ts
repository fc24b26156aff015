import {
  type AdArea,
  campsiteSchema,
  placementSchema,
} from '@camper/domain/sync';

import type { Bucket } from '../store/buckets';
import { removedWork } from '../store/removedWork';
import { serverUrlOf } from './account';
import { createCommandParts } from './commands/commandParts';
import { deviceCommands } from './commands/devices';
import { readRefused, retryRefused } from './commands/refused';
import { sharingCommands } from './commands/sharing';
import { versionCommands } from './commands/versions';
import { checked } from './errors';
import type { SyncParts } from './parts';
import { createRunner } from './runner';
import {
  accounts,
  homes,
  settingsOf,
  shares,
  storedPushes,
  syncSettings,
} from './state';
import { isBackingOff, statusOf, type SyncStatus } from './status';

const SMALL_BUCKETS: Bucket[] = [syncSettings, accounts, shares, removedWork];

/** Sync without React, for a logbook that is open. It starts nothing by itself; `scheduleSync` does. */
export function createSync(parts: SyncParts) {
  const { api, logbook } = parts;
  const { store } = logbook;
  const open = async () => void (await store.load(SMALL_BUCKETS));
  const runner = createRunner(parts, () =>
    store.load([...SMALL_BUCKETS, homes, storedPushes])
  );
  const { activity } = runner;

  /** An automatic sync: it keeps to the back-off, and waits for the user after a 401. */
  async function syncIfDue() {
    // A failure shows in the status, through the sync that follows.
    await open().catch(() => {});
    const settings = settingsOf(store);
    if (
      !activity.getState().isOnline ||
      settings.needsRejoin ||
      isBackingOff(settings, logbook.now())
    )
      return;
    await runner.syncRecords();
  }

  const commandParts = createCommandParts(parts, runner, syncIfDue);
  let cached: { from: unknown[]; status: SyncStatus } | undefined;

  return {
    ...deviceCommands(commandParts),
    ...sharingCommands(commandParts),
    ...versionCommands(parts),
    /** Until it resolves, the status is that of a new device. */
    open,
    syncIfDue,

    /** Tries at once, also what was refused. It resolves when the photos have moved, and never rejects. */
    async syncNow() {
      runner.retryPhotos();
      await retryRefused(store).catch(() => {});
      await runner.syncAll();
    },

    /** Reconnecting tries at once, whatever the back-off. */
    async setOnline(isOnline: boolean) {
      const hasReconnected = isOnline && !activity.getState().isOnline;
      activity.setState({ isOnline });
      if (hasReconnected && !settingsOf(store).needsRejoin)
        await runner.syncRecords();
    },

    /** The same object until the logbook or the activity changes. */
    status(): SyncStatus {
      const from = [store.state.getState(), activity.getState()];
      if (!cached?.from.every((state, position) => state === from[position]))
        cached = { from, status: statusOf(parts, activity.getState()) };
      return cached.status;
    },

    subscribe(listener: () => void): () => void {
      const stops = [
        logbook.read.subscribe(listener),
        activity.subscribe(listener),
      ];
      return () => stops.forEach((stop) => stop());
    },

    readRefused: () => readRefused(parts),

    findNearbyCampsites: (position: { lat: number; lon: number }) =>
      commandParts.query(({ options }) =>
        checked(
          campsiteSchema.array(),
          api.findNearbyCampsites(position, options)
        )
      ),

    /** The request carries no token, and says nothing but the area and the language. */
    async listAds(area: AdArea, lang: string) {
      await open();
      const baseUrl = serverUrlOf(parts);
      return baseUrl
        ? checked(
            placementSchema.array(),
            api.listAds({ area, lang }, { baseUrl })
          )
        : [];
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
