import { memoryStorage } from '@testing/memoryStorage';
import { openLogbook } from '@testing/openLogbook';
import { aStage, aTrip } from '@testing/records';

import type { Fix } from '@/shared/location';

import { DEPARTURE, northwards } from '../../../../domain/testing/gpxFiles';
import { createRecorder } from './createRecorder';
import { HEAD_KEY } from './recordingFiles';

const NOTICE = { title: '', body: '', channelName: '' };
const NEW_STAGE = { tripId: 'trip', stage: { fromName: 'A', toName: 'B' } };
/** 20 m apart. */
const road = northwards({ points: 3000 }) as Fix[];
let now = 0;
let isFull = false;

const disk = (entries: [string, string][] = []) =>
  memoryStorage(entries, () => {
    if (isFull) throw new Error('The disk is full');
  });

async function launch(storage = disk()) {
  const logbook = await openLogbook(storage, { now: () => now });
  const source = {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
  };
  const recorder = createRecorder(logbook, source);
  await recorder.restore();
  return {
    ...recorder,
    logbook,
    source,
    storage,
    recording: () => recorder.state.getState().recording,
    async drive(fixes: Fix[]) {
      for (const fix of fixes) {
        now = fix.time;
        await recorder.addFixes([fix]);
      }
    },
  };
}

async function started() {
  const app = await launch();
  await app.logbook.commit([
    aTrip({ status: 'finished' }),
    aStage({ order: 4 }),
  ]);
  await app.start({ tripId: 'trip' }, NOTICE);
  return app;
}

beforeEach(() => {
  now = DEPARTURE;
  isFull = false;
});

test('the trip is active while it runs, and as before once it is discarded', async () => {
  const app = await started();
  const keysBefore = await app.storage.keys();
  expect(app.logbook.read.trip('trip')).toMatchObject({ status: 'active' });
  await app.drive(road.slice(0, 600));
  await app.discard();
  expect(app.logbook.read.trip('trip')).toMatchObject({ status: 'finished' });
  expect(keysBefore).toEqual(expect.arrayContaining(await app.storage.keys()));
  expect((await launch(app.storage)).recording()).toBeUndefined();
});

test('there is only one recording', async () => {
  const app = await started();
  await app.start({ tripId: 'other', newTripTitle: 'Other' }, NOTICE);
  expect(app.recording()?.tripId).toBe('trip');
  expect(app.source.start).toHaveBeenCalledTimes(1);
});

test('a kill at any moment loses at most 4 seconds, and the rest comes back paused', async () => {
  const app = await started();
  await app.drive(road.slice(0, 240));
  for (let count = 241; count < 265; count++) {
    await app.drive([road[count - 1]]);
    const revived = await launch(disk([...app.storage.values]));
    expect(revived.recording()?.runningSince).toBeUndefined();
    await revived.save(NEW_STAGE);
    const [track] = await revived.logbook.read.tripRecords('track', 'trip');
    expect(track.pointCount).toBeGreaterThan(count - 4);
    expect(track.distanceKm).toBeCloseTo((track.pointCount! - 1) * 0.02, 2);
  }
});

test('an interface that starts again in the same run leaves it running', async () => {
  const app = await started();
  await app.restore();
  expect(app.recording()?.runningSince).toBe(DEPARTURE);
});

test('a window that hands over stops, and later sees what the other one did', async () => {
  const first = await started();
  await first.drive(road.slice(0, 20));
  first.source.stop.mockClear();
  await first.release();
  expect(first.source.stop).toHaveBeenCalled();

  await (await launch(first.storage)).discard();
  await first.restore();
  expect(first.recording()).toBeUndefined();
});

test('counts neither distance nor time across a pause', async () => {
  const app = await started();
  await app.drive(road.slice(0, 11));
  await app.pause();
  await app.drive(road.slice(11, 101));
  await app.resume(NOTICE);
  await app.drive(road.slice(100, 111));
  await app.pause();
  expect(app.recording()?.earlierMs).toBe(20_000);

  await app.save(NEW_STAGE);
  const stages = await app.logbook.read.tripRecords('stage', 'trip');
  expect(stages[1]).toMatchObject({
    ...NEW_STAGE.stage,
    distanceKm: 0.4,
    order: 5,
    date: '2026-07-14',
  });
});

test('what it rewrites stays small however long the drive', async () => {
  const app = await started();
  await app.drive(road);
  expect(app.storage.values.get(HEAD_KEY).length).toBeLessThan(6000);
  expect(app.recording()?.pointCount).toBe(3000);
});

test('a full disk is shown, and loses nothing once there is room', async () => {
  const app = await started();
  isFull = true;
  await app.drive(road.slice(0, 600));
  expect(app.state.getState().isBehind).toBe(true);
  await expect(app.save(NEW_STAGE)).rejects.toThrow();

  isFull = false;
  await app.save(NEW_STAGE);
  expect(await app.logbook.read.tripRecords('track', 'trip')).toMatchObject([
    { pointCount: 600 },
  ]);
});

test('a kill right after saving does not bring the recording back', async () => {
  const app = await started();
  await app.drive(road.slice(0, 20));
  await app.pause();
  const head = app.storage.values.get(HEAD_KEY);
  await app.save(NEW_STAGE);
  app.storage.values.set(HEAD_KEY, head);

  const revived = await launch(app.storage);
  expect(revived.recording()).toBeUndefined();
  expect(await revived.logbook.read.tripRecords('track', 'trip')).toMatchObject(
    [{ state: 'saved' }]
  );
});

test('a trip that is created for a drive of today stays open', async () => {
  const app = await started();
  await app.drive(road.slice(0, 20));
  await app.save({ tripId: 'new', newTripTitle: 'New' });
  now += 86_400_000;
  expect(app.logbook.read.trip('new')).toMatchObject({ status: 'active' });
});

test('a start that the phone refuses leaves no recording and no trip', async () => {
  const app = await launch();
  app.source.start.mockRejectedValueOnce(new Error('Refused'));
  await expect(
    app.start({ tripId: 'new', newTripTitle: 'New' }, NOTICE)
  ).rejects.toThrow();
  expect([app.recording(), app.logbook.read.trips()]).toEqual([undefined, []]);
});

test("records although the phone's clock is ahead, and past a fix from the future", async () => {
  const app = await started();
  const shifted = (fixes: Fix[], ms: number) =>
    fixes.map((fix) => ({ ...fix, time: fix.time + ms }));
  now += 60_000;
  await app.addFixes(shifted(road.slice(0, 10), -600_000));
  await app.addFixes(shifted([road[10]], 1e10));
  await app.addFixes(shifted(road.slice(11, 20), -600_000));
  expect(app.recording()?.pointCount).toBe(20);
});

test('an unreadable recording is set aside, not overwritten', async () => {
  const app = await started();
  app.storage.values.set(HEAD_KEY, '{"id":');
  const revived = await launch(app.storage);
  expect(revived.recording()).toBeUndefined();
  expect([...app.storage.values.values()]).toContain('{"id":');
  expect(revived.logbook.read.trip('trip')).toMatchObject({
    status: 'finished',
  });
});
