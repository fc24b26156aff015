import { cpSync, readFileSync } from 'node:fs';

import { created, jpeg } from '../../testing/changes.ts';
import { clientOf, newDevice } from '../../testing/client.ts';
import { startServer } from '../../testing/inProcessServer.ts';
import { checkoutPath } from '../../testing/testServer.ts';
import { createTestStore } from '../../testing/testStore.ts';

// A data folder as the first release wrote it. It is never made again: every
// later migration has to carry it forward.
const fixture = checkoutPath('backend/testing/fixtures/format-1');

test('a database of format version 1 opens whole, and work on it goes on', async () => {
  const { tokens, code, tripId, photoId, cursor, replies } = JSON.parse(
    readFileSync(`${fixture}/expected.json`, 'utf8')
  );
  const store = createTestStore();
  cpSync(`${fixture}/stored`, store.env.DATA_DIR, { recursive: true });
  const server = await startServer({ store });
  const as = (role: string) => clientOf(server.url, tokens[role]);
  try {
    expect(await as('owner').pull(cursor)).toMatchObject({
      wasReset: false,
      changes: [],
    });
    for (const { as: role, path, json } of replies) {
      expect(await as(role).ok('GET', path)).toMatchObject(json);
    }
    expect((await as('member').call('GET', `/media/${photoId}`)).bytes).toEqual(
      jpeg()
    );

    const guest = await newDevice(server.url);
    expect(await guest.ok('POST', '/shares/join', { code })).toMatchObject({
      tripId,
    });
    const place = created('place', tripId);
    await as('member').push(place);
    expect((await as('owner').pull(cursor)).changes).toEqual([place]);
  } finally {
    await server.stop();
    await store.remove();
  }
});
