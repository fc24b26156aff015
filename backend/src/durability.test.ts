import { CURSOR_START } from '@camper/domain/sync';

import { created, jpeg, many } from '../testing/changes.ts';
import { clientOf, newDevice, type Client } from '../testing/client.ts';
import {
  createPostgresStore,
  databases,
  hasPostgres,
} from '../testing/databases.ts';
import { startServerProcess } from '../testing/testServer.ts';

const BATCH = 40;

describe.each(databases)('on %s', (_name, createStore) => {
  test('killing the server during writes loses nothing acknowledged, and leaves no half batch', async () => {
    const store = await createStore();
    const server = await startServerProcess({ store });
    try {
      const device = await newDevice(server.url);
      const acknowledged: string[] = [];
      const uploaded: string[] = [];

      async function writeUntilKilled(onUpload: () => void) {
        for (;;) {
          const batch = many(BATCH, () => created('photo', 't'));
          await device.push(...batch);
          acknowledged.push(...batch.map(({ record }) => record.id));
          const path = `/media/${batch[0].record.id}`;
          await device.ok('PUT', path, jpeg(100_000));
          uploaded.push(path);
          onUpload();
        }
      }

      for (const uploadsBeforeKill of [2, 5, 9]) {
        const goal = uploaded.length + uploadsBeforeKill;
        const { promise: reached, resolve } = Promise.withResolvers<void>();
        const writers = Promise.allSettled(
          [1, 2, 3, 4].map(() =>
            writeUntilKilled(() => uploaded.length >= goal && resolve())
          )
        );
        await reached;
        await server.restart(() => writers);
      }

      const { records, ids } = await device.pull();
      const stored = new Set(ids);
      expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
      expect(ids.length % BATCH).toBe(0);
      const paths = records.flatMap(
        ({ remotePath }) => (remotePath as string) ?? []
      );
      expect(paths).toEqual(expect.arrayContaining(uploaded));
      for (const path of paths) {
        expect(
          (await device.call('GET', path)).bytes.equals(jpeg(100_000))
        ).toBe(true);
      }
    } finally {
      await server.stop();
      await store.remove();
    }
  });
});

(hasPostgres ? test : test.skip)(
  'two processes on PostgreSQL, written to at once, never make a reader miss a change',
  async () => {
    const store = await createPostgresStore();
    // Started together, they also race for the first migration.
    const servers = await Promise.all(
      [1, 2].map(() => startServerProcess({ store }))
    );
    try {
      const { token } = await newDevice(servers[0].url);
      const clients = servers.map(({ url }) => clientOf(url, token));
      const written: string[] = [];

      // Long and short transactions mix, so a later one could commit first.
      async function write(client: Client, size: number, rounds: number) {
        for (let round = 0; round < rounds; round++) {
          const batch = many(size, () => created('expense', 't'));
          await client.push(...batch);
          written.push(...batch.map(({ record }) => record.id));
        }
      }
      let isWriting = true;
      const writing = Promise.all(
        clients.flatMap((client) => [
          write(client, 200, 8),
          write(client, 1, 40),
          write(client, 3, 40),
        ])
      ).finally(() => (isWriting = false));

      const read: string[] = [];
      let since = CURSOR_START;
      for (let turn = 0, isLast = false; !isLast; turn++) {
        isLast = !isWriting;
        const { ids, next, wasReset } = await clients[turn % 2].pull(since);
        expect(wasReset).toBe(false);
        read.push(...ids);
        since = next;
      }
      await writing;
      expect(read.sort()).toEqual(written.sort());
    } finally {
      await Promise.all(servers.map((server) => server.stop()));
      await store.remove();
    }
  }
);
