import { realServer } from '@testing/sync/realServer';
import { aPhoto, aStage, aTrip, aVehicle } from '@testing/records';
import {
  jpeg,
  link,
  linkedPair,
  syncAll,
  testDevice,
} from '@testing/sync/testDevice';

import { problemOf } from './errors';
import { AFTER_SAVE_MS, scheduleSync, SYNC_INTERVAL_MS } from './schedule';
import { OFFLINE_RETRY_MS } from './status';

const server = realServer();
const otherServer = realServer();
const namesOf = ({ calls }) => calls.map(({ name }) => name);

async function unlinkedPair() {
  const [a, b] = await linkedPair(server.url, aTrip());
  const other = (await a.sync.listDevices()).find(
    ({ isCurrent }) => !isCurrent
  );
  await a.sync.unlinkDevice(other.deviceId);
  await b.commit(aStage());
  await syncAll(b);
  return [a, b];
}

test('a first launch registers the device and sends nothing else; without a server it calls nobody', async () => {
  for (const [url, calls] of [
    [server.url, ['registerDevice']],
    [undefined, []],
  ]) {
    const device = await testDevice(url);
    await device.commit(aTrip());
    await syncAll(device, device);
    expect(namesOf(device)).toEqual(calls);
  }
});

test('two devices, each with its own trips, hold all of them once linked', async () => {
  const [a, b] = [await testDevice(server.url), await testDevice(server.url)];
  await a.commit(aTrip(), aVehicle());
  b.files.set('photo', jpeg(1));
  await b.commit(
    aTrip({ id: 'alps', title: 'Alps' }),
    aPhoto({ tripId: 'alps', ownerType: 'trip', ownerId: 'alps' })
  );
  await link(b, a);
  for (const device of [a, b]) {
    expect(device.titles()).toEqual(['Alps', 'Norway 2025']);
    expect(await device.records('vehicle')).toHaveLength(1);
    expect(device.files.has('photo')).toBe(true);
  }
});

test('a 401 asks to rejoin, keeps all data and stops automatic syncs; a link code sends it again', async () => {
  const [a, b] = await unlinkedPair();
  expect(b.sync.status()).toMatchObject({
    needsRejoin: true,
    isWorkingOffline: false,
  });
  await expect(b.sync.linkDevice('000000000000000')).rejects.toMatchObject({
    code: 'codeNotValid',
  });
  b.calls.length = 0;
  await b.sync.syncIfDue();
  expect(namesOf(b)).toEqual([]);

  await link(b, a);
  expect(b.sync.status().needsRejoin).toBe(false);
  expect(await a.records('stage')).toHaveLength(1);
});

test('starting anew after a 401 fills a new logbook with all that the device holds', async () => {
  const [, b] = await unlinkedPair();
  await b.sync.startAnew();
  const newPhone = await testDevice(server.url);
  await link(newPhone, b);
  expect(newPhone.titles()).toEqual(['Norway 2025']);
  expect(await newPhone.records('stage')).toHaveLength(1);
  expect(b.secrets.size).toBe(1);
});

test('records restored onto a phone without their token ask to rejoin', async () => {
  const [a] = await linkedPair(server.url, aTrip());
  a.secrets.clear();
  await syncAll(a);
  expect(a.sync.status().needsRejoin).toBe(true);
});

test('another server gets the whole logbook and none of the first one’s tokens, and the way back is open', async () => {
  const [a, b] = await linkedPair(server.url, aTrip());
  const [firstToken] = a.secrets.values();
  expect(
    await a.sync.setServerUrl(`${otherServer.url}/wrong`).catch(problemOf)
  ).toBe('notFound');
  await a.sync.setServerUrl(otherServer.url);
  await a.commit(aStage());
  const there = await testDevice(otherServer.url);
  await link(there, a);
  expect(there.titles()).toEqual(['Norway 2025']);
  const toOther = a.calls.filter(
    ({ args }) => args.at(-1).baseUrl === otherServer.url
  );
  expect(JSON.stringify(toOther)).not.toContain(firstToken);

  await a.sync.setServerUrl(undefined);
  await syncAll(a, b);
  expect(await b.records('stage')).toHaveLength(1);
});

test('unlinking this device keeps its records, and turning sync on again sends them all', async () => {
  const [a] = await linkedPair(server.url, aTrip());
  await a.sync.unlinkDevice(
    (await a.sync.listDevices()).find(({ isCurrent }) => isCurrent).deviceId
  );
  expect(a.sync.status().deviceSync).toBe(false);
  const newPhone = await testDevice(server.url);
  await link(newPhone, a);
  expect(newPhone.titles()).toEqual(['Norway 2025']);
});

test('after three failures in a row it works offline and waits 30 minutes, unless asked or reconnected', async () => {
  const [a] = await linkedPair(server.url, aTrip());
  const tries = async (attempt) => {
    a.calls.length = 0;
    await attempt();
    return a.calls.length > 0;
  };
  a.goOffline();
  for (const isWorkingOffline of [false, false, true]) {
    expect(await tries(a.sync.syncIfDue)).toBe(true);
    expect(a.sync.status().isWorkingOffline).toBe(isWorkingOffline);
  }
  await a.restart();
  a.clockLead = OFFLINE_RETRY_MS - 60_000;
  expect(await tries(a.sync.syncIfDue)).toBe(false);
  a.clockLead = OFFLINE_RETRY_MS;
  expect(await tries(a.sync.syncIfDue)).toBe(true);
  expect(await tries(a.sync.syncIfDue)).toBe(false);
  expect(await tries(a.sync.syncNow)).toBe(true);

  await a.sync.setOnline(false);
  a.goOnline();
  await a.sync.setOnline(true);
  expect(a.sync.status()).toMatchObject({
    syncFailures: 0,
    isWorkingOffline: false,
  });
});

test('sync runs on coming to the foreground, periodically there, and after a save', async () => {
  const [a] = await linkedPair(server.url, aTrip());
  const syncIfDue = jest.fn();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const schedule = scheduleSync({ ...a.sync, syncIfDue });
  schedule.setForeground(true);
  jest.advanceTimersByTime(2 * SYNC_INTERVAL_MS);
  expect(syncIfDue).toHaveBeenCalledTimes(3);
  schedule.setForeground(false);
  await a.commit(aStage());
  jest.advanceTimersByTime(AFTER_SAVE_MS + 10 * SYNC_INTERVAL_MS);
  expect(syncIfDue).toHaveBeenCalledTimes(4);
  schedule.stop();
  jest.useRealTimers();
});

test('a sync with no changes makes two requests and reads no trip’s records', async () => {
  const [a] = await linkedPair(server.url, aTrip(), aStage());
  await a.restart();
  a.calls.length = 0;
  await syncAll(a);
  expect(namesOf(a)).toEqual(['listShares', 'pullChanges']);
  expect(a.storage.keysRead.filter((key) => key.startsWith('trip/'))).toEqual(
    []
  );
});

test('a value that was set aside as unreadable comes back from the server', async () => {
  const [a] = await linkedPair(server.url, aTrip(), aStage());
  await a.restart();
  a.storage.values.set('trip/trip/stage/0', '[{"rec');
  await a.restart();
  expect(await a.records('stage')).toEqual([]);
  await a.logbook.open();
  await syncAll(a);
  expect(await a.records('stage')).toHaveLength(1);
});

test('the request for ads carries no token', async () => {
  const [a] = await linkedPair(server.url, aTrip());
  expect(await a.sync.listAds('trips', 'de')).toEqual([]);
  expect(a.calls.at(-1).args).toEqual([
    { area: 'trips', lang: 'de' },
    { baseUrl: server.url },
  ]);
});
