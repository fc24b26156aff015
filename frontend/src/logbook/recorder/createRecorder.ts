import { localDay } from '@camper/domain/days';
import { packTrack, unpackPoints } from '@camper/domain/gps';
import { runInSlices } from '@camper/domain/slices';
import { createStore } from 'zustand/vanilla';

import type {
  Fix,
  FixSource,
  RecordingNotice,
} from '@/shared/location/fixSourceTypes';

import type { Logbook } from '../createLogbook';
import { damageReports, setAsideKey } from '../store/damage';
import {
  newRecording,
  paused,
  type Recording,
  resumed,
  withFixes,
} from './recording';
import {
  eraseRecording,
  HEAD_KEY,
  parseHead,
  readParts,
  writeRecording,
} from './recordingFiles';
import {
  newTripChanges,
  saveTrack,
  type TrackDestination,
  type TripChoice,
} from './saveTrack';
import { isSavedAlready, markRecording } from './trackMarker';

/** With the batch that the phone still holds, a kill loses under 10 seconds. */
const WRITE_EVERY_MS = 4000;

export interface RecorderState {
  recording?: Recording;
  /** The last write failed; the points wait in memory for the next. */
  isBehind?: boolean;
  isLoaded?: boolean;
  /** This run of the app switched the GPS on, as opposed to an earlier one. */
  wasStartedHere?: boolean;
}

function* packParts(parts: string[]) {
  return yield* packTrack(yield* unpackPoints(parts));
}

/** The device's one recording. Taking fixes needs only the storage, not an open logbook. */
export function createRecorder(
  logbook: Logbook,
  source: Pick<FixSource, 'start' | 'stop'>
) {
  const { storage, store, now, newId } = logbook;
  const state = createStore<RecorderState>(() => ({}));
  const current = () => state.getState().recording;
  const isRunning = () => current()?.runningSince !== undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let writtenUntil = 0;

  async function load() {
    const [text] = await storage.getMany([HEAD_KEY]);
    const recording = text === null ? undefined : parseHead(text);
    if (text !== null && !recording) {
      const id = setAsideKey(HEAD_KEY, now());
      const foundAt = new Date(now()).toISOString();
      await storage.setMany([[id, text]]);
      await store.transact(async (tx) =>
        (await tx.open(damageReports)).put({ record: { id, foundAt } })
      );
      await storage.removeMany([HEAD_KEY]);
    }
    state.setState({ recording, isLoaded: true });
  }

  /** The phone's calls overlap with each other and with the user's, so all take turns. */
  function inTurn<Args extends unknown[]>(
    work: (...args: Args) => Promise<void>
  ) {
    return (...args: Args): Promise<void> => {
      const result = queue.then(async () => {
        if (!state.getState().isLoaded) await load();
        await work(...args);
      });
      queue = result.catch(() => {});
      return result;
    };
  }

  async function write(recording: Recording) {
    writtenUntil = recording.newestFix?.time ?? 0;
    state.setState({
      recording: await writeRecording(storage, recording),
      isBehind: false,
    });
  }

  const writeOrWait = (recording: Recording) =>
    write(recording).catch(() => state.setState({ recording, isBehind: true }));

  // The mark only decides the trip's status, and the next start mends it.
  const mark = () =>
    store.transact((tx) => markRecording(tx, current(), now())).catch(() => {});

  async function run(
    recording: Recording,
    notice: RecordingNotice,
    prepare?: () => Promise<void>
  ) {
    try {
      await source.start(notice);
      const running = resumed(recording, now());
      await prepare?.();
      await write(running);
    } catch (error) {
      await source.stop();
      throw error;
    }
    state.setState({ wasStartedHere: true });
    await mark();
  }

  async function halt(at = now(), wasInterrupted?: boolean) {
    await source.stop();
    if (!isRunning()) return;
    await writeOrWait({ ...paused(current()!, at), wasInterrupted });
    await mark();
  }

  async function erase(recording: Recording) {
    await eraseRecording(storage, recording);
    state.setState({ recording: undefined, isBehind: false });
    await mark();
  }

  return {
    state,

    /** Call when the interface starts, never in a background launch: a recording from an earlier run comes back paused. */
    restore: inTurn(async () => {
      if (state.getState().wasStartedHere) return;
      const recording = current();
      const lastSignOfLife = recording?.newestFix?.receivedAt;
      await halt(lastSignOfLife ?? recording?.runningSince, true);
      const isSaved =
        recording &&
        (await store.transact((tx) => isSavedAlready(tx, recording)));
      await (isSaved ? erase(current()!) : mark());
    }),

    start: inTurn(async (trip: TripChoice, notice: RecordingNotice) => {
      if (current()) return;
      const startDate = localDay(new Date(now()));
      await run(newRecording(newId(), trip.tripId), notice, () =>
        logbook.commit(newTripChanges(trip, { startDate }))
      );
    }),

    pause: inTurn(() => halt()),

    resume: inTurn(async (notice: RecordingNotice) => {
      const recording = current();
      if (recording && !isRunning()) await run(recording, notice);
    }),

    addFixes: inTurn(async (fixes: readonly Fix[]) => {
      // The phone revives a task that was registered when the app was killed.
      if (!isRunning()) return source.stop();
      const recording = withFixes(current()!, fixes, now());
      // By the fixes' own times, as one batch can hold minutes of them.
      const unwrittenMs = (recording.newestFix?.time ?? 0) - writtenUntil;
      if (Math.abs(unwrittenMs) < WRITE_EVERY_MS) {
        state.setState({ recording });
      } else await writeOrWait(recording);
    }),

    /** If this fails, the recording stays, paused. */
    save: inTurn(async (destination: TrackDestination) => {
      await halt();
      const stopped = current();
      if (!stopped) return;
      const packed = await runInSlices(
        packParts(await readParts(storage, stopped))
      );
      const { tripId } = destination;
      // Ids never move between trips, as a deleted trip's are void for ever.
      if (tripId !== stopped.tripId) {
        await write({ ...stopped, tripId, trackId: newId() });
      }
      const recording = current()!;
      const identity = { id: recording.trackId, source: 'recorded' } as const;
      await store.transact(async (tx) => {
        if (await isSavedAlready(tx, recording)) return;
        await saveTrack(logbook, tx, packed!, identity, destination);
      });
      await erase(recording);
    }),

    /** For a window that hands the storage to another: it stops without writing, and forgets what it knew. */
    release: inTurn(async () => {
      await source.stop();
      state.setState({}, true);
    }),

    discard: inTurn(async () => {
      await source.stop();
      const recording = current();
      if (recording) await erase(recording);
    }),
  };
}

export type Recorder = ReturnType<typeof createRecorder>;
