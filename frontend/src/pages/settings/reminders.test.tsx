import { addDays, localDay } from '@camper/domain/days';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { phone } from 'expo-notifications';

import { App } from '@/app/App';
import { logbook, remove } from '@/logbook';
import { languagePreference } from '@/shared/i18n';
import { settle } from '@testing/memoryStorage';
import { anAccommodation, anExpense, aTrip } from '@testing/records';
import { goTo, renderApp, restartApp } from '@testing/renderApp';
import { press } from '@testing/user';

const day = (offset) => addDays(localDay(new Date()), offset);
const atNine = (offset) => new Date(`${day(offset)}T09:00:00`).getTime();
const booking = (fields) =>
  anAccommodation({
    checkIn: day(60),
    checkOut: day(63),
    price: 20,
    freeCancellationUntil: day(30),
    ...fields,
  });
const commit = (...changes) => act(() => logbook.commit(changes));
const pending = () => [...phone.scheduled.values()];
const expectTimes = (...offsets) =>
  waitFor(() =>
    expect(
      pending()
        .map(({ trigger }) => trigger.date)
        .sort()
    ).toEqual(offsets.map(atNine))
  );

async function startWithReminders(...changes) {
  phone.status = 'granted';
  await renderApp([aTrip(), ...changes], { reminders: true });
}

test('reminders are off until turned on, and all go when turned off', async () => {
  await renderApp([aTrip(), booking()]);
  await goTo('Settings');
  expect(await screen.findByTestId('settings-reminders')).not.toBeChecked();
  expect([phone.status, pending()]).toEqual(['undetermined', []]);

  await press('settings-reminders');
  await expectTimes(29);
  expect(pending()[0].content).toMatchObject({
    title: 'Fjord Camp',
    body: expect.stringMatching(/^Free cancellation until /),
  });
  await press('settings-reminders');
  await expectTimes();
});

test('a refused permission is explained, and leaves them off', async () => {
  phone.answer = 'denied';
  await renderApp([aTrip(), booking()]);
  await goTo('Settings');
  await press('settings-reminders');
  expect(
    await screen.findByTestId('settings-reminders-problem')
  ).toHaveTextContent(/turned off.*Open settings/);
  expect(screen.getByTestId('settings-reminders')).not.toBeChecked();
});

test('they follow edits, payment, cancellation and deletion', async () => {
  await startWithReminders(booking({ balanceDueOn: day(40) }));
  await expectTimes(29, 39);
  await commit(
    booking({ freeCancellationUntil: day(20), balanceDueOn: day(40) })
  );
  await expectTimes(19, 39);
  await commit(anExpense({ accommodationId: 'accommodation', amount: 60 }));
  await expectTimes(19);
  await commit(booking({ bookingStatus: 'cancelled' }));
  await expectTimes();
  await commit(booking());
  await expectTimes(29);
  await commit(booking({ freeCancellationUntil: day(0) }));
  await expectTimes();
  await commit(booking());
  await expectTimes(29);
  await commit(remove('trip', { id: 'trip' }));
  await expectTimes();
});

test('they follow the language', async () => {
  await startWithReminders(booking());
  await expectTimes(29);
  await act(() => languagePreference.set('de'));
  await waitFor(() =>
    expect(pending()[0].content.body).toMatch(/^Kostenfrei stornierbar bis /)
  );
});

test('protecting a trip withdraws its reminders, shown ones too, and unlocking brings none', async () => {
  await startWithReminders(booking({ balanceDueOn: day(40) }));
  await expectTimes(29, 39);
  phone.deliverUntil(atNine(29));
  await commit(aTrip({ isProtected: true }));
  await expectTimes();
  await waitFor(() => expect(phone.presented.size).toBe(0));

  await restartApp();
  await act(() => logbook.unlock('trip'));
  await act(settle);
  expect(pending()).toEqual([]);
});

test('of more than a phone keeps, the soonest are set', async () => {
  const offsets = Array.from({ length: 70 }, (_, index) => 71 - index);
  await startWithReminders(
    ...offsets.map((offset) =>
      booking({ id: `a${offset}`, freeCancellationUntil: day(offset) })
    )
  );
  await expectTimes(...Array.from({ length: 60 }, (_, index) => index + 1));
});

test.each(['running', 'closed'])(
  'a tap opens the accommodation when the app is %s',
  async (state) => {
    await startWithReminders(booking());
    await expectTimes(29);
    const [{ identifier }] = pending();
    phone.deliverUntil(atNine(29));
    if (state === 'closed') await screen.unmount();
    await act(async () => phone.tap(identifier));
    if (state === 'closed') await render(<App />);
    expect(
      await screen.findByTestId('accommodation-detail-name')
    ).toHaveTextContent('Fjord Camp');
  }
);
