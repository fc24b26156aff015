import '@/app/backgroundTasks';

import { act, screen, waitFor } from '@testing-library/react-native';
import { aStage, aTrip } from '@testing/records';
import { openTab, renderApp, restartApp } from '@testing/renderApp';
import { press, type } from '@testing/user';
import { AppState, Linking, Platform } from 'react-native';

import { logbook, remove } from '@/logbook';
import { deviceRecorder } from '@/logbook/recorder/instance';

import { northwards } from '../../../../domain/testing/gpxFiles';

const { phone } = require('expo-location');
const notifications = require('expo-notifications').phone;
const { execute } = require('expo-task-manager');

const realNow = Date.now;
let skippedMs = 0;
let path: ReturnType<typeof locations>;

/** A walk at 6 km/h with a fix every 3 seconds, which is 5 m. */
function locations() {
  const from = { lat: 48, lon: 11, time: Date.now() + 1000 };
  return northwards({ points: 101, kmh: 6, everySeconds: 3, from }).map(
    ({ lat, lon, time }) => ({
      coords: {
        latitude: lat,
        longitude: lon,
        altitude: null,
        accuracy: 5 as number | null,
      },
      timestamp: time! + 0.25,
    })
  );
}

async function deliver(...batches: (typeof path)[]) {
  const newest = Math.max(...batches.flat().map(({ timestamp }) => timestamp));
  skippedMs = Math.max(skippedMs, Math.ceil(newest - realNow()));
  await act(() => Promise.all(batches.map((batch) => phone.deliver(batch))));
}

const killProcess = () => deviceRecorder.state.setState({}, true);
const expectText = (testID: string, text: RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

async function startTracking() {
  await press('dashboard-start-tracking');
  await screen.findByTestId('tracking-live');
  path = locations();
}

beforeEach(() => {
  killProcess();
  skippedMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + skippedMs);
  AppState.currentState = 'active';
});

test('acceptance 3: batched, repeated and late fixes, and a restart, end as one track on a stage', async () => {
  await renderApp([aTrip(), aStage({ fromName: 'Bergen', distanceKm: 99 })]);
  await startTracking();
  expect([...phone.tasks.values()]).toMatchObject([
    {
      accuracy: 5,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Recording your route' },
    },
  ]);
  // Android's service posts the notification itself.
  expect(notifications.status).toBe('granted');
  expect(notifications.presented.size).toBe(Platform.OS === 'ios' ? 1 : 0);
  await expectText('tracking-signal', /Waiting for the first GPS position/);

  const cached = {
    coords: { ...path[0].coords, latitude: 47.99 },
    timestamp: Date.now() - 3_600_000,
  };
  const invalid = {
    coords: { ...path[0].coords, latitude: 47.9999, accuracy: null },
    timestamp: path[0].timestamp - 1,
  };
  await deliver([cached, invalid, path[0]]);
  await deliver(path.slice(1, 21).reverse(), path.slice(15, 31));
  await deliver([path[7]]);
  await act(() => execute([...phone.tasks.keys()][0], { error: { code: 0 } }));
  await expectText('tracking-banner', /Recording.*0\.15\skm/);
  await expectText('tracking-points', /^31/);

  // The phone launches the killed app in the background, with no interface.
  await screen.unmount();
  killProcess();
  await deliver(path.slice(31, 61));

  killProcess();
  await restartApp();
  await expectText('tracking-banner', /Recording paused.*0\.3\skm · 0:03:0/);
  expect(phone.tasks.size).toBe(0);
  expect(notifications.presented.size).toBe(0);

  await press('tracking-banner');
  await press('tracking-resume');
  await screen.findByTestId('tracking-pause');
  await deliver(path.slice(80));
  await expectText('tracking-distance', /0\.4\skm/);

  await press('tracking-stop');
  await press('tracking-stage');
  await press('tracking-stage-option-stage');
  await press('tracking-save');
  await screen.findByTestId('trip-detail');
  const tracks = await logbook.read.tripRecords('track', 'trip');
  expect(tracks).toMatchObject([
    { state: 'saved', source: 'recorded', distanceKm: 0.4, pointCount: 82 },
  ]);
  expect(await logbook.read.tripRecords('stage', 'trip')).toMatchObject([
    { fromName: 'Bergen', trackId: tracks[0].id, distanceKm: 0.4 },
  ]);
  expect(screen.queryByTestId('tracking-banner')).toBeNull();
  expect(phone.tasks.size).toBe(0);
});

test.each([
  ['denied', { answer: 'denied' }, /may not use your position/],
  ['approximate', { answer: 'approximate' }, /approximate position/],
  ['switched off', { servicesEnabled: false }, /switched off/],
])(
  'acceptance 4: location %s gives an explanation, a settings link and no track',
  async (_, settings, explanation) => {
    const openers = [
      jest.spyOn(Linking, 'openSettings'),
      jest.spyOn(Linking, 'sendIntent'),
    ];
    openers.forEach((opener) => opener.mockClear().mockResolvedValue());
    Object.assign(phone, settings);
    await renderApp([aTrip()]);
    await press('dashboard-start-tracking');

    await expectText('tracking-problem', explanation);
    await press('tracking-problem-action');
    expect(openers.flatMap(({ mock }) => mock.calls as unknown[])).toHaveLength(
      1
    );
    expect(phone.tasks.size).toBe(0);
    expect(await logbook.read.tripRecords('track', 'trip')).toEqual([]);
    expect(screen.queryByTestId('tracking-banner')).toBeNull();
  }
);

test('records with notifications refused, and shows no figures or map once the trip locks', async () => {
  notifications.answer = 'denied';
  await renderApp([aTrip({ isProtected: true })]);
  await act(() => logbook.unlock('trip'));
  await startTracking();
  await act(async () => logbook.lockAll());
  await deliver(path.slice(0, 21));

  expect(screen.getByTestId('tracking-banner')).not.toHaveTextContent(/\d/);
  expect(screen.queryByTestId('tracking-map')).toBeNull();
  await act(() => logbook.unlock('trip'));
  await expectText('tracking-distance', /0\.1\skm/);
});

test('asks before it records for a locked trip', async () => {
  await renderApp([aTrip({ isProtected: true })]);
  await press('dashboard-start-tracking');
  await waitFor(() =>
    expect(screen.getByTestId('tracking-start')).toBeEnabled()
  );
  expect(phone.tasks.size).toBe(0);

  await press('tracking-start');
  await screen.findByTestId('tracking-banner');
});

test('a recording whose trip was deleted is saved to a new trip', async () => {
  await renderApp([aTrip()]);
  await startTracking();
  await deliver(path.slice(0, 21));
  await openTab('Trips');
  await act(() => logbook.commit([remove('trip', { id: 'trip' })]));

  await press('tracking-banner');
  await screen.findByTestId('tracking-trip-gone');
  await press('tracking-stop');
  await type('tracking-trip-title', 'Rescued');
  await press('tracking-save');
  await screen.findByTestId('trip-detail');
  expect(logbook.read.trips()).toMatchObject([
    { title: 'Rescued', summary: { distanceKm: 0.1 } },
  ]);
});
