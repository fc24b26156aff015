import { randomUUID } from 'node:crypto';

import { createLogbook } from '../../src/logbook/createLogbook';
import { recordBucket } from '../../src/logbook/store/buckets';
import { put } from '../../src/logbook/store/changes';
import { createSync } from '../../src/logbook/sync/createSync';
import { api } from '../../src/shared/api';
import { ApiError } from '../../src/shared/api/apiError';
import { memoryStorage } from '../memoryStorage';

/** Bytes that start as a JPEG does. */
export const jpeg = (...content) =>
  Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...content]);

export const unreachable = () => new ApiError('unreachable');

/**
 * A phone: the app's real logbook, sync and client, on storage, secrets and
 * photo files in memory. A test may set `clockLead`, `beforeWrite` (see
 * `memoryStorage`) and `network(name, send, args)`, which every call passes.
 */
export async function testDevice(serverUrl, newId = randomUUID) {
  const files = new Map();
  const secrets = new Map();
  const device = {
    files,
    secrets,
    calls: [],
    clockLead: 0,
    now: () => Date.now(),
    network: (_name, send) => send(),
    beforeWrite: () => {},
    storage: memoryStorage(),

    /** Ends the running app where it stands, and starts it on what it stored. */
    async restart() {
      const storage = memoryStorage(device.storage.values, (...write) => {
        checkAlive();
        device.beforeWrite(...write);
      });
      function checkAlive() {
        if (device.storage !== storage)
          throw new Error('This run of the app has ended.');
      }
      const whileAlive =
        (work) =>
        async (...args) => {
          checkAlive();
          return work(...args);
        };
      const viaNetwork = (name) =>
        whileAlive((...args) => {
          device.calls.push({ name, args });
          return device.network(name, () => api[name](...args), args);
        });
      const photos = {
        has: async (id) => files.has(id),
        readBytes: async (id) => files.get(id),
        writeBytes: whileAlive((id, bytes) => files.set(id, bytes)),
        copy: whileAlive(
          (from, to) => files.has(from) && !!files.set(to, files.get(from))
        ),
        remove: whileAlive((ids) => ids.forEach((id) => files.delete(id))),
      };

      device.storage = storage;
      device.logbook = createLogbook({
        storage,
        newId,
        now: () => device.now() + device.clockLead,
        removePhotoFiles: photos.remove,
      });
      await device.logbook.open();
      device.sync = createSync({
        logbook: device.logbook,
        api: new Proxy({}, { get: (_, name) => viaNetwork(name) }),
        photos,
        defaultServerUrl: serverUrl,
        secrets: {
          get: async (key) => secrets.get(key),
          set: whileAlive((key, secret) => secrets.set(key, secret)),
          remove: whileAlive((key) => secrets.delete(key)),
        },
      });
      await device.sync.open();
    },

    commit: (...changes) => device.logbook.commit(changes),

    /** Live records, whatever the lock says. */
    async records(entity, tripId = 'trip') {
      const [pages] = await device.logbook.store.load([
        recordBucket(entity, tripId),
      ]);
      return pages
        .flat()
        .map(({ record }) => record)
        .filter(({ deletedAt }) => !deletedAt);
    },

    async edit(entity, fields, tripId) {
      const [record] = await device.records(entity, tripId);
      await device.commit(put(entity, { ...record, ...fields }));
    },

    titles: () =>
      device.logbook.read
        .trips()
        .map(({ title }) => title)
        .sort(),

    goOffline() {
      device.network = () => Promise.reject(unreachable());
    },

    goOnline() {
      device.network = (_name, send) => send();
    },

    /** Makes the next call of that name reach the server, and its reply get lost. */
    loseNextReply(lostName) {
      const before = device.network;
      device.network = async (name, send) => {
        const reply = await send();
        if (name !== lostName) return reply;
        device.network = before;
        throw unreachable();
      };
    },
  };
  await device.restart();
  return device;
}

export async function syncAll(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

export async function link(device, target) {
  await target.sync.setDeviceSync(true);
  const { code } = await target.sync.createLinkCode();
  await device.sync.linkDevice(code);
  await syncAll(target, device, target);
}

/** The first device has committed `changes`, and both hold them. */
export async function linkedPair(serverUrl, ...changes) {
  const [a, b] = [await testDevice(serverUrl), await testDevice(serverUrl)];
  await a.commit(...changes);
  await link(b, a);
  return [a, b];
}

export async function invite(owner, member, tripId = 'trip') {
  const code = await owner.sync.createSyncCode(tripId);
  await member.sync.joinTrip(code);
  await syncAll(owner, member);
  return code;
}

/** Neither has device sync on. */
export async function sharingPair(serverUrl, ...changes) {
  const [owner, member] = [
    await testDevice(serverUrl),
    await testDevice(serverUrl),
  ];
  await owner.commit(...changes);
  return [owner, member, await invite(owner, member)];
}
