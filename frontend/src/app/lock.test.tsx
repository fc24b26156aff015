import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { unlockTrip } from '@/features/lock';
import { logbook } from '@/logbook';
import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';
import { moveApp } from '@testing/appState';
import { anExpense, aPlace, aTrip } from '@testing/records';
import { goTo, openTab, renderApp } from '@testing/renderApp';
import { press, type } from '@testing/user';

const { phone, SecurityLevel } = require('expo-local-authentication');
const switcher = require('expo-screen-capture').phone;

const isLocked = () => logbook.read.trip('trip').locked;
const underSystemScreen = Platform.OS === 'ios' ? 'inactive' : 'background';

async function openProtectedTrip() {
  await renderApp([
    aTrip({ isProtected: true }),
    aPlace(),
    anExpense({ amount: 987.65 }),
  ]);
  await goTo('TripDetail', { tripId: 'trip', section: 'map' });
}

async function unlock() {
  await press('lock-screen-unlock');
  await waitFor(() => expect(screen.queryByTestId('lock-screen')).toBeNull());
}

function openPicker() {
  let close;
  void whileSystemScreenIsOpen(() => new Promise((done) => (close = done)));
  return () => act(async () => close());
}

test('acceptance 8: back from the background, the lock screen shows, and the list has no map or amounts', async () => {
  await openProtectedTrip();
  await unlock();
  await screen.findByTestId('trip-map-view');

  await moveApp('background', 'active');
  expect(screen.getByTestId('lock-screen')).toHaveTextContent(/is locked/);
  const hiddenToo = { includeHiddenElements: true };
  expect(screen.queryByTestId('trip-map-view', hiddenToo)).toBeNull();

  await openTab('Trips');
  const card = await screen.findByTestId('trips-list-card');
  expect(card).toHaveTextContent(/^\P{L}*Norway 2025\D*$/u);
  expect(screen.queryByText(/98[78]/, hiddenToo)).toBeNull();
});

test.each(['user_cancel', 'lockout', 'authentication_failed'])(
  'the answer %s leaves the trip locked',
  async (error) => {
    await openProtectedTrip();
    phone.answer = () => error;
    await act(() => unlockTrip('trip'));
    expect([phone.prompts, isLocked()]).toEqual([1, true]);
  }
);

test('two taps open one prompt, which does not lock again what it unlocked', async () => {
  await openProtectedTrip();
  let answer;
  phone.answer = () => new Promise((resolve) => (answer = resolve));
  await press('lock-screen-unlock');
  await press('lock-screen-unlock');
  await moveApp(underSystemScreen);
  await act(async () => answer());
  await moveApp('active');
  expect([phone.prompts, isLocked()]).toEqual([1, false]);
});

test('an unlock that finishes after the user has left does not last', async () => {
  await openProtectedTrip();
  await moveApp('background');
  await act(() => logbook.unlock('trip'));
  await moveApp('active');
  expect(isLocked()).toBe(true);
});

test('a picker neither locks nor loses the form, but a long absence under one locks', async () => {
  await openProtectedTrip();
  await unlock();
  await goTo('StageEditor', { tripId: 'trip' });
  await type('stage-editor-notes', 'Half typed');
  const closePicker = openPicker();
  await moveApp(underSystemScreen, 'active');
  expect(screen.getByTestId('stage-editor-notes')).toHaveDisplayValue(
    'Half typed'
  );

  await moveApp('background');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
  await moveApp('active');
  later.mockRestore();
  await closePicker();
  expect(isLocked()).toBe(true);

  await unlock();
  expect(await screen.findByTestId('stage-editor-notes')).toHaveDisplayValue(
    'Half typed'
  );
});

test('the app switcher is covered from unlocking until the app is back', async () => {
  await openProtectedTrip();
  expect(switcher.isCovered).toBe(false);
  await unlock();
  expect(switcher.isCovered).toBe(true);
  await moveApp('background');
  expect([isLocked(), switcher.isCovered]).toEqual([true, true]);
  await moveApp('active');
  expect(switcher.isCovered).toBe(false);
});

test('without a passcode a protected trip stays locked, until one is set', async () => {
  phone.level = SecurityLevel.NONE;
  await openProtectedTrip();
  await screen.findByText(/set a passcode in the device’s settings/);
  expect(screen.queryByTestId('lock-screen-unlock')).toBeNull();

  phone.level = SecurityLevel.SECRET;
  await moveApp('background', 'active');
  await unlock();
  expect(isLocked()).toBe(false);
});

test('the switch needs a passcode, and then protects the trip', async () => {
  phone.level = SecurityLevel.NONE;
  await renderApp([aTrip()]);
  await goTo('TripEditor', { tripId: 'trip' });
  await screen.findByText(/To protect a trip, first set a passcode/);
  expect(screen.getByTestId('trip-editor-protected')).toBeDisabled();

  phone.level = SecurityLevel.SECRET;
  await moveApp('background', 'active');
  await press('trip-editor-protected');
  await press('trip-editor-save');
  await waitFor(() => expect(screen.queryByTestId('trip-editor')).toBeNull());
  expect(isLocked()).toBe(false);
  await moveApp('background', 'active');
  expect(isLocked()).toBe(true);
});

test('another server cannot be chosen past a locked trip without the device’s confirmation', async () => {
  await renderApp([aTrip({ isProtected: true })]);
  await goTo('DeviceSync');
  phone.answer = () => 'user_cancel';
  await press('device-sync-server');
  await waitFor(() => expect(phone.prompts).toBe(1));
  expect(screen.queryByTestId('device-sync-server-sheet')).toBeNull();

  phone.answer = () => undefined;
  await press('device-sync-server');
  await screen.findByTestId('device-sync-server-sheet');
  expect(isLocked()).toBe(true);
});
