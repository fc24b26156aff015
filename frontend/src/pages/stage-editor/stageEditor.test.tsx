import { act, screen, waitFor } from '@testing-library/react-native';

import { logbook } from '@/logbook';
import { unitsPreference } from '@/shared/i18n';
import { aStage, aTrip } from '@testing/records';
import { goTo, renderApp, restartApp } from '@testing/renderApp';
import { aTrack } from '@testing/tracks';
import { press, type } from '@testing/user';

const stages = () => logbook.read.tripRecords('stage', 'trip');
const tripKm = () => logbook.read.trip('trip').summary.distanceKm;
const distanceField = () => screen.findByTestId('stage-editor-distance');
const useMiles = () => act(() => unitsPreference.set('imperial'));

async function edit(changes) {
  await renderApp([aTrip({ endDate: '2025-06-14' }), ...changes]);
  await goTo('StageEditor', { tripId: 'trip', stageId: 'stage' });
}

async function save() {
  await press('stage-editor-save');
  await waitFor(() => expect(screen.queryByTestId('stage-editor')).toBeNull());
}

test('a new stage starts where the last one ended, and follows it in the timeline', async () => {
  await renderApp([
    aTrip({ endDate: '2025-06-14' }),
    aStage({ id: 'z', fromName: 'Oslo', toName: 'Geilo' }),
  ]);
  await goTo('TripDetail', { tripId: 'trip', section: 'stages' });
  await goTo('StageEditor', { tripId: 'trip' });
  await type('stage-editor-to', 'Bergen');
  await type('stage-editor-distance', '240,5');
  await save();
  const [first, second] = await screen.findAllByTestId('trip-timeline-stage');
  expect(first).toHaveTextContent(/Oslo – Geilo/);
  expect(second).toHaveTextContent(/Geilo – Bergen.*241\skm/);
  expect(tripKm()).toBe(240.5);
});

test('2,000 km is the limit in miles too', async () => {
  await edit([aStage()]);
  await useMiles();
  await type('stage-editor-distance', '1242.75');
  await press('stage-editor-save');
  expect(
    await screen.findByTestId('stage-editor-distance-error')
  ).toHaveTextContent(/at most 1242.74\smi/);
  await type('stage-editor-distance', '1242.74');
  await save();
  expect(tripKm()).toBeCloseTo(2000, 1);
});

test('a distance that is shown in miles is saved unchanged', async () => {
  await edit([aStage({ distanceKm: 100 })]);
  await useMiles();
  expect(await distanceField()).toHaveDisplayValue('62.14');
  await type('stage-editor-distance', '62.1');
  await type('stage-editor-distance', '62.14');
  await type('stage-editor-notes', 'Rain');
  await save();
  expect(await stages()).toMatchObject([{ distanceKm: 100, notes: 'Rain' }]);
});

test('a draft typed in kilometres keeps its distance when it returns in miles', async () => {
  await edit([aStage()]);
  await type('stage-editor-distance', '100');
  await waitFor(() => expect(logbook.read.drafts()).toHaveLength(1));
  await useMiles();
  await restartApp();
  await press('dashboard-draft-continue');
  expect(await distanceField()).toHaveDisplayValue('62.14');
  await save();
  expect(tripKm()).toBe(100);
});

test('a linked track gives its distance, which counts once whether linked or not', async () => {
  const track = aTrack();
  const { distanceKm } = track[0].record;
  await edit([aStage({ distanceKm: 5 }), ...track]);
  await press('stage-editor-track');
  await press('stage-editor-track-option-track');
  await save();
  expect(await stages()).toMatchObject([{ trackId: 'track', distanceKm }]);
  expect(tripKm()).toBe(distanceKm);

  await goTo('StageEditor', { tripId: 'trip', stageId: 'stage' });
  await press('stage-editor-track');
  await press('stage-editor-track-option-none');
  await save();
  expect(tripKm()).toBe(distanceKm);

  await goTo('TripDetail', { tripId: 'trip', section: 'map' });
  await press('trip-map-track-delete');
  await press('trip-map-track-deletion-confirm');
  await screen.findByTestId('trip-map-empty');
  expect(tripKm()).toBe(0);
});
