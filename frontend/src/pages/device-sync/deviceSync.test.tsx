import { realServer } from '@testing/sync/realServer';

import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { anExpense, aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';
import { syncAll, testDevice } from '@testing/sync/testDevice';
import { press, type } from '@testing/user';
import * as SecureStore from 'expo-secure-store';

import { logbook, put, remove } from '@/logbook';
import { sync } from '@/logbook/sync';
import { deviceStorage } from '@/shared/storage/deviceStorage';

const server = realServer();
const WITH_THE_SERVER = { timeout: 20_000 };

async function enterServer(address: string) {
  await goTo('DeviceSync');
  await press('device-sync-server');
  await type('device-sync-server-address', address);
  await press('device-sync-server-save');
}

test('a phone without a server says so, and refuses an address that is none', async () => {
  await renderApp();
  await goTo('JoinTrip');
  expect(await screen.findByTestId('join-set-up')).toHaveTextContent(
    /No server is set/
  );
  await enterServer('two words');
  expect(await screen.findByText(/Enter an address such as/)).toBeTruthy();
  expect(sync.status().serverUrl).toBeUndefined();
});

test('the badge follows the network, which is never probed', async () => {
  await renderApp();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.calls[0];
  expect(reachabilityShouldRun()).toBe(false);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => report({ isConnected: false }));
  expect(screen.getByTestId('shell-offline')).toHaveTextContent(
    /Working offline/
  );
  await act(async () => report({ isConnected: true }));
  expect(screen.queryByTestId('shell-offline')).toBeNull();
});

async function joinedOwnerOf(...changes) {
  const owner = await testDevice(server.url);
  await owner.commit(...changes);
  const code = await owner.sync.createSyncCode('trip');
  await syncAll(owner);

  await renderApp();
  await enterServer(server.url);
  await waitFor(
    () => expect(sync.status().serverUrl).toBe(server.url),
    WITH_THE_SERVER
  );
  await goTo('JoinTrip');
  await type('join-code', code);
  await press('join-submit');
  await screen.findByTestId(/^(trip-detail|lock-screen)$/, {}, WITH_THE_SERVER);
  return { owner, code };
}

test('a phone joins a trip with its tokens in the keychain, and restores an edit that lost', async () => {
  const { owner, code } = await joinedOwnerOf(aTrip(), anExpense());

  const stored = (
    await deviceStorage.getMany(await deviceStorage.keys())
  ).join();
  expect(SecureStore.secrets.size).toBe(2);
  for (const secret of [code, ...SecureStore.secrets.values()])
    expect(stored).not.toContain(secret);

  owner.clockLead = 60_000;
  await owner.edit('expense', { category: 'tolls' });
  await act(async () => {
    await sync.syncNow();
    await logbook.commit([
      put('expense', { ...anExpense().record, amount: 75 }),
    ]);
    await syncAll(owner);
    await sync.syncNow();
  });
  await press('shell-newer-version-action');
  expect(await screen.findByTestId('other-versions-current')).toHaveTextContent(
    /Tolls.*60/
  );
  expect(screen.getByTestId('other-versions-other')).toHaveTextContent(
    /Fuel.*75/
  );
  await press('other-versions-restore');
  await screen.findByTestId('other-versions-none');
  await act(sync.syncNow);
  await syncAll(owner);
  expect(await owner.records('expense')).toMatchObject([{ amount: 75 }]);
});

test('unsent work in a protected trip that its owner deleted shows only after unlocking, and is saved as a new trip', async () => {
  const { owner } = await joinedOwnerOf(aTrip({ isProtected: true }));
  await act(async () => {
    await sync.syncNow();
    await owner.commit(remove('trip', { id: 'trip' }));
    await syncAll(owner);
    await logbook.unlock('trip');
    await logbook.commit([anExpense()]);
    logbook.lockAll();
    await sync.syncNow();
  });
  await press('shell-newer-version-action');
  await screen.findByTestId('other-versions-locked');
  expect(screen.queryByTestId('other-versions-removed')).toBeNull();
  await press('other-versions-locked');
  await press('other-versions-save-again');
  await screen.findByTestId('other-versions-none');
  expect(logbook.read.trips()).toMatchObject([
    { access: 'owner', trip: { isProtected: true } },
  ]);
  expect(await logbook.read.allRecords('expense')).toMatchObject([
    { amount: 60 },
  ]);
});

test('with a locked trip, no link code is shown or taken without the device’s confirmation', async () => {
  const { phone } = require('expo-local-authentication');
  await renderApp([aTrip({ isProtected: true })]);
  await enterServer(server.url);
  await screen.findByTestId('device-sync-enter-code', {}, WITH_THE_SERVER);
  await act(() => sync.setDeviceSync(true));

  Object.assign(phone, { prompts: 0, answer: () => 'user_cancel' });
  await press('device-sync-show-code');
  await waitFor(() => expect(phone.prompts).toBe(1));
  await press('device-sync-enter-code');
  await waitFor(() => expect(phone.prompts).toBe(2));
  expect(screen.queryByTestId(/device-sync-(code|link)-sheet/)).toBeNull();

  phone.answer = () => undefined;
  await press('device-sync-show-code');
  await screen.findByTestId('device-sync-code-sheet', {}, WITH_THE_SERVER);
});
