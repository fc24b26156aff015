import { screen, waitFor } from '@testing-library/react-native';

import { logbook } from '@/logbook';
import { pick } from '@testing/pickers';
import { aPlace, aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';
import { press, type } from '@testing/user';

const places = () => logbook.read.tripRecords('place', 'trip');

async function save() {
  await press('place-editor-save');
  await waitFor(() => expect(screen.queryByTestId('place-editor')).toBeNull());
}

test('a moment needs a position on Earth, and is then listed at its time', async () => {
  await renderApp([aTrip()]);
  await goTo('TripDetail', { tripId: 'trip', section: 'stages' });
  await goTo('PlaceEditor', { tripId: 'trip' });
  await press('place-editor-kind-moment');
  await type('place-editor-title', 'Midnight sun');
  await pick('place-editor-date', '2025-06-21');
  await pick('place-editor-time', '23:55');
  await press('place-editor-save');
  const error = () => screen.getByTestId('place-editor-position-error');
  await waitFor(() => expect(error()).toHaveTextContent(/Fill in/));
  await type('place-editor-position', '90.1, 5');
  await waitFor(() => expect(error()).toHaveTextContent(/±90/));

  await type('place-editor-position', '71.17, 25.78');
  await save();
  const time = new Date(2025, 5, 21, 23, 55).toISOString();
  expect(await places()).toMatchObject([{ lat: 71.17, lon: 25.78, time }]);
  expect(await screen.findByTestId('trip-timeline-place')).toHaveTextContent(
    /Midnight sun.*Moment · 23:55/
  );
});

test('editing the note keeps the exact time and position, and moving the pin drops the campsite’s id', async () => {
  const exact = {
    time: '2025-06-14T12:00:42.123Z',
    lat: 60.123456789,
    osmId: 'node/1',
  };
  await renderApp([aTrip(), aPlace(exact)]);
  await goTo('TripDetail', { tripId: 'trip', section: 'stages' });
  await press('trip-timeline-place');
  await type('place-editor-note', 'Windy');
  await save();
  expect(await places()).toMatchObject([{ ...exact, note: 'Windy' }]);

  await press('trip-timeline-place');
  await type('place-editor-position', '61, 5');
  await save();
  expect((await places())[0].osmId).toBeUndefined();
});
