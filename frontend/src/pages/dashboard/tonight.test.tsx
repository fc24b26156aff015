import { addDays, localDay } from '@camper/domain/days';
import { act, screen, waitFor } from '@testing-library/react-native';

import { logbook } from '@/logbook';
import { navigationRef } from '@/shared/navigation/navigationRef';
import { anAccommodation, anExpense, aTrip } from '@testing/records';
import { renderApp } from '@testing/renderApp';
import { sampleLogbook } from '@testing/sampleLogbook';
import { press } from '@testing/user';

const day = (offset) => addDays(localDay(new Date()), offset);
const rows = () => screen.queryAllByTestId('dashboard-attention-row');

test('tonight and what needs attention show without loading any other trip', async () => {
  await renderApp(sampleLogbook());
  expect(await screen.findByTestId('dashboard-tonight')).toHaveTextContent(
    /TonightCamping Il QuercetoPitch 42/
  );
  await waitFor(() => expect(rows()).toHaveLength(3));
  expect(rows()[0]).toHaveTextContent(
    /La PieveFree cancellation ends tomorrow/
  );
  expect(rows()[1]).toHaveTextContent(/La Pieve.*not confirmed yet/);
  expect(rows()[2]).toHaveTextContent(/Camping LagoBalance due on.*€124\.00/);
  expect(logbook.read.loadedRecords('accommodation', 'past')).toBeUndefined();

  await act(() =>
    logbook.commit([
      anExpense({ id: 'balance', accommodationId: 'lake', amount: 124 }),
    ])
  );
  expect(rows()).toHaveLength(2);
});

test('on the morning of check-out, one more night is a tap away', async () => {
  await renderApp([
    aTrip(),
    anAccommodation({
      checkIn: day(-2),
      checkOut: day(0),
      checkOutTime: '11:00',
    }),
  ]);
  expect(await screen.findByTestId('dashboard-tonight')).toHaveTextContent(
    /Leaving today by 11:00/
  );
  await press('dashboard-tonight-extend');
  expect(navigationRef.getCurrentRoute().params).toEqual({
    tripId: 'trip',
    accommodationId: 'accommodation',
    intent: 'extend',
  });
});

test('a protected trip is on the dashboard only while it is unlocked', async () => {
  await renderApp([
    aTrip({ isProtected: true }),
    anAccommodation({
      checkIn: day(0),
      checkOut: day(1),
      bookingStatus: 'requested',
    }),
  ]);
  await act(() => logbook.unlock('trip'));
  await waitFor(() =>
    expect(screen.getAllByText('Fjord Camp')).toHaveLength(2)
  );
  await act(async () => logbook.lockAll());
  expect(screen.queryByText('Fjord Camp')).toBeNull();
});
