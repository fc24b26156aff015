import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/shared/navigation/navigationRef';
import { lastSharedFile } from '@testing/files';
import { anAccommodation, aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';
import { sampleLogbook } from '@testing/sampleLogbook';
import { press } from '@testing/user';

const part = (name) => screen.findByTestId(`trip-accommodations-${name}`);

async function openNights(changes) {
  await renderApp(changes);
  await goTo('TripDetail', { tripId: 'trip', section: 'accommodations' });
}

test('a trip shows its gap, its double booking and what is still to pay', async () => {
  await openNights(sampleLogbook('2026-10-13'));
  expect(await part('covered')).toHaveTextContent('12 of 13');
  expect(await part('gap')).toHaveTextContent(/15–16 Oct/);
  expect(await part('double')).toHaveTextContent(/night of 19 October/);
  expect(await part('still-to-pay')).toHaveTextContent(/€261\.60/);
});

test.each(['gap', 'strip-gap'])(
  'a tap on the %s opens the editor on those nights',
  async (name) => {
    await openNights(sampleLogbook('2026-10-13'));
    await press(`trip-accommodations-${name}`);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AccommodationEditor',
      params: { tripId: 'trip', checkIn: '2026-10-15', checkOut: '2026-10-16' },
    });
  }
);

test('an accommodation that a shortened trip leaves outside stays, flagged', async () => {
  await openNights([
    aTrip({ startDate: '2025-06-10', endDate: '2025-06-15' }),
    anAccommodation(),
  ]);
  expect(await part('row')).toHaveTextContent(
    /Fjord Camp.*Outside the trip’s dates/
  );
});

test('a trip of centuries is not drawn night by night', async () => {
  await openNights([
    aTrip({ startDate: '1025-06-10', endDate: '2025-06-17' }),
    anAccommodation(),
  ]);
  expect(await part('covered')).toHaveTextContent(/^3 of 365,/);
  expect(screen.queryByTestId('trip-accommodations-strip')).toBeNull();
});

test('an empty trip offers to add an accommodation', async () => {
  await openNights([aTrip()]);
  await press('trip-accommodations-empty-action');
  expect(navigationRef.getCurrentRoute().params).toEqual({ tripId: 'trip' });
});

test("the trip's calendar file has an event for each of its accommodations", async () => {
  await openNights(sampleLogbook());
  await part('covered');
  await press('trip-detail-menu');
  await press('trip-detail-export-calendar');
  await waitFor(() =>
    expect(lastSharedFile()?.text.match(/BEGIN:VEVENT/g)).toHaveLength(4)
  );
});
