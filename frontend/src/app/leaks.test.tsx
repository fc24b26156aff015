import { act, screen, waitFor } from '@testing-library/react-native';

import { exportTrip } from '@/features/routes';
import { logbook } from '@/logbook';
import {
  stackRoutes,
  tabRoutes,
  tripSections,
} from '@/shared/navigation/routeTable';
import { moveApp } from '@testing/appState';
import { eraseFiles, lastSharedFile } from '@testing/files';
import { markedLogbook, MARKERS } from '@testing/markedTrip';
import { settle } from '@testing/memoryStorage';
import { goTo, openTab, renderApp } from '@testing/renderApp';
import { sampleParams } from '@testing/sampleLogbook';
import { press, type } from '@testing/user';

const notifications = require('expo-notifications').phone;

jest.setTimeout(240_000);

const openParams = { tripId: 'open', accommodationId: 'open-accommodation' };

/** Every route: with the protected trip's ids, without the optional ones, and with the open trip's. */
const visits = Object.entries(stackRoutes).flatMap(([name, { path }]) => {
  const named = (pattern, values) =>
    Object.fromEntries(
      [...path.matchAll(pattern)].map(([, key]) => [key, values[key]])
    );
  const all = named(/:(\w+)/g, sampleParams);
  const variants = [
    all,
    named(/:(\w+)(?=\/|$)/g, sampleParams),
    named(/:(\w+)/g, { ...sampleParams, ...openParams }),
    ...(name === 'TripDetail'
      ? tripSections.map((section) => ({ ...all, section }))
      : []),
    // Routes whose address has no trip may still be given one.
    ...(path.includes(':') ? [] : [{ tripId: 'trip' }]),
  ];
  const distinct = new Map(variants.map((one) => [JSON.stringify(one), one]));
  return [...distinct.values()].map((params) => ({ name, params }));
});

/** All text and labels of all mounted screens, the hidden ones too. */
function textsIn(node) {
  if (typeof node === 'string') return [node];
  const { testID: _id, ...props } = node?.props ?? {};
  const labels = Object.values(props).filter((one) => typeof one === 'string');
  return [...labels, ...[node?.children ?? []].flat().flatMap(textsIn)];
}

async function markersShown() {
  await act(settle);
  return textsIn({ children: screen.toJSON() }).filter((text) =>
    MARKERS.test(text)
  );
}

async function screensWithMarkers() {
  const found = [];
  const look = async (where) => {
    if ((await markersShown()).length > 0) found.push(where);
  };
  for (const name of Object.keys(tabRoutes)) {
    await openTab(name);
    await look(name);
  }
  for (const { name, params } of visits) {
    await goTo(name, params);
    await look(`${name} ${JSON.stringify(params)}`);
    await openTab('Vehicles');
  }
  return found;
}

async function exported(menu, action) {
  eraseFiles();
  await press(menu);
  await press(action);
  await waitFor(() => expect(lastSharedFile()).toBeDefined());
  return lastSharedFile().text;
}

async function expectNoLeak() {
  expect(await screensWithMarkers()).toEqual([]);

  await openTab('Accommodations');
  await type('accommodation-list-search', 'marker');
  await screen.findByTestId('accommodation-list-no-match');
  await type('accommodation-list-search', '');
  const files = [
    await exported('accommodation-list-menu', 'accommodation-list-export'),
  ];
  await openTab('Trips');
  await type('trips-list-search', 'marker');
  await screen.findByTestId('trips-list-no-match');

  await goTo('TripDetail', { tripId: 'open' });
  files.push(await exported('trip-detail-menu', 'trip-detail-export-gpx'));
  files.push(await exported('trip-detail-menu', 'trip-detail-export-calendar'));
  for (const text of files) {
    expect(text).toContain('Open camp');
    expect(text).not.toMatch(MARKERS);
  }
  expect(await exportTrip({ id: 'trip', title: 'Norway 2025' })).toBe('empty');
  expect(JSON.stringify([...notifications.scheduled])).not.toMatch(MARKERS);
}

test('a locked trip gives nothing to any route, search or export', async () => {
  await renderApp(markedLogbook());
  await expectNoLeak();
  await openTab('Dashboard');
  expect(screen.getByTestId('dashboard-totals')).toHaveTextContent(
    /1 locked trip is left out/
  );
});

test('nor does it after being unlocked, viewed, left with a draft and locked again', async () => {
  await renderApp(markedLogbook());
  await act(() => logbook.unlock('trip'));
  // Shows that the walk finds markers where they are.
  const found = (await screensWithMarkers()).map((one) => one.split(' ')[0]);
  expect(found).toEqual(
    expect.arrayContaining([
      'Dashboard',
      'TripDetail',
      'StageEditor',
      'AccommodationDetail',
    ])
  );
  await goTo('PlaceEditor', { tripId: 'trip' });
  await type('place-editor-title', 'marker99');
  await waitFor(() => expect(logbook.read.drafts()).toHaveLength(1));

  await moveApp('background', 'active');
  expect(await markersShown()).toEqual([]);
  await expectNoLeak();

  await act(() => logbook.unlock('trip'));
  expect(logbook.read.drafts()).toMatchObject([{ title: 'marker99' }]);
});
