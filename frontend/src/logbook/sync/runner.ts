import { createStore } from 'zustand/vanilla';

import {
  accountOf,
  connect,
  type Connection,
  lostIdentity,
  register,
  serverUrlOf,
} from './account';
import { problemOf, type SyncProblem } from './errors';
import type { SyncParts } from './parts';
import { transferPhotos } from './photoTransfers';
import type { Session } from './records/session';
import { syncRecords, wantsServer } from './runSync';
import { changeSettings, settingsOf, type SyncSettings } from './state';

/** What is happening now. None of it outlives the app. */
export interface Activity {
  isOnline: boolean;
  isSyncing: boolean;
  problem?: SyncProblem;
  photoProblem?: SyncProblem;
}

/** Runs syncs and commands one at a time, and keeps count of how they went. */
export function createRunner(parts: SyncParts, open: () => Promise<unknown>) {
  const { store, now } = parts.logbook;
  const activity = createStore<Activity>(() => ({
    isOnline: true,
    isSyncing: false,
  }));
  const hopelessPhotos = new Map<string, SyncProblem>();
  let queue: Promise<unknown> = Promise.resolve();
  let waitingCommands = 0;
  let nextSync: Promise<Session[]> | undefined;
  let photoQueue: Promise<unknown> = Promise.resolve();
  let latestSessions: Session[] = [];

  const save = (change: Partial<SyncSettings>) =>
    store.transact((tx) => changeSettings(tx, change));

  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = queue.then(open).then(work);
    queue = result.catch(() => {});
    return result;
  }

  async function noteFailure(error: unknown) {
    const problem = problemOf(error);
    // It gave way to a command or a changed setting, which asks for a sync itself.
    if (problem === 'aborted') return;
    activity.setState({ problem });
    const syncFailures = settingsOf(store).syncFailures + 1;
    await save(
      lostIdentity(error)
        ? { needsRejoin: true }
        : { syncFailures, lastFailureAt: now() }
    );
  }

  async function attempt(): Promise<Session[]> {
    nextSync = undefined;
    if (!serverUrlOf(parts) || (accountOf(parts) && !wantsServer(store)))
      return [];
    activity.setState({ isSyncing: true });
    try {
      const sessions = await syncRecords(parts, () => waitingCommands > 0);
      const lastSyncAt = sessions.length > 0 && new Date(now()).toISOString();
      await save({
        syncFailures: 0,
        needsRejoin: false,
        ...(lastSyncAt && { lastSyncAt }),
      });
      activity.setState({ problem: undefined });
      return sessions;
    } catch (error) {
      await noteFailure(error);
      return [];
    } finally {
      activity.setState({ isSyncing: false });
    }
  }

  async function movePhotos(sessions: Session[]) {
    if (sessions !== latestSessions) return;
    let photoProblem: SyncProblem | undefined;
    for (const session of sessions)
      photoProblem =
        (await transferPhotos(session, hopelessPhotos)) ?? photoProblem;
    activity.setState({ photoProblem });
  }

  /** Photos follow outside the queue, so that hundreds of them hold up no record. */
  function syncRecordsThenPhotos(): Promise<Session[]> {
    nextSync ??= enqueue(attempt).then(
      (sessions) => {
        if (sessions.length === 0) return sessions;
        latestSessions = sessions;
        photoQueue = photoQueue
          .then(() => movePhotos(sessions))
          .catch(() => activity.setState({ photoProblem: 'storage' }));
        return sessions;
      },
      () => {
        nextSync = undefined;
        activity.setState({ problem: 'storage' });
        return [];
      }
    );
    return nextSync;
  }

  /** Runs alone; a sync under way stops at its next request. */
  function exclusively<T>(work: () => Promise<T>): Promise<T> {
    waitingCommands++;
    return enqueue(() => {
      waitingCommands--;
      return work();
    });
  }

  /** Where nothing depends on a lost identity, a new one is taken without asking. */
  async function withDevice<T>(
    call: (connection: Connection) => Promise<T>,
    mayStartAnew = !wantsServer(store)
  ): Promise<T> {
    try {
      return await call(await connect(parts));
    } catch (error) {
      if (!lostIdentity(error)) throw error;
      if (mayStartAnew) return call(await register(parts));
      await save({ needsRejoin: true });
      throw error;
    }
  }

  return {
    activity,
    save,
    exclusively,
    withDevice,
    retryPhotos: () => hopelessPhotos.clear(),
    /** Neither ever rejects: the outcome is in the status. */
    syncRecords: async () => void (await syncRecordsThenPhotos()),
    async syncAll() {
      await syncRecordsThenPhotos();
      await photoQueue;
    },
  };
}

export type Runner = ReturnType<typeof createRunner>;
