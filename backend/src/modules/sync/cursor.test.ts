import { BATCH_BYTES, CURSOR_START } from '@camper/domain/sync';

import { created, edited, FRIDAY, many } from '../../../testing/changes.ts';
import { newDevice, secondDeviceOf } from '../../../testing/client.ts';
import { startServer } from '../../../testing/inProcessServer.ts';
import { onEachDatabase } from '../../../testing/suite.ts';

const resetPage = {
  changes: [],
  next: CURSOR_START,
  hasMore: true,
  reset: true,
};

onEachDatabase((server) => {
  test('an edit made offline on Monday arrives after a later pull', async () => {
    const a = await newDevice(server.url);
    const b = await secondDeviceOf(a);
    await b.push(created('trip', undefined, { updatedAt: FRIDAY }));
    const { next } = await b.pull();
    const monday = created('trip');
    await a.push(monday);
    expect((await b.pull(next)).changes).toEqual([monday]);
  });

  test('without changes the cursor stays', async () => {
    const device = await newDevice(server.url);
    expect(await device.ok('GET', '/sync')).toEqual({
      changes: [],
      next: CURSOR_START,
      hasMore: false,
    });
    await device.push(created('trip'));
    const { next } = await device.pull();
    expect(await device.page(next)).toEqual({
      changes: [],
      next,
      hasMore: false,
    });
  });

  test('pages stay near 256 kB and hold each change once, also one made between them', async () => {
    const device = await newDevice(server.url);
    const expenses = many(1000, () =>
      created('expense', 't', { note: 'n'.repeat(300) })
    );
    const chunks = many(3, () =>
      created('trackchunk', 't', { data: 'd'.repeat(150_000) })
    );
    await device.push(...expenses);
    await device.push(...chunks);

    const first = await device.page(CURSOR_START);
    expect(JSON.stringify(first).length / BATCH_BYTES).toBeCloseTo(1, 1);
    const changed = edited(expenses[0]);
    await device.push(changed);
    const rest = await device.pull(first.next);
    expect(
      [...first.changes, ...rest.changes].map(({ record }) => record)
    ).toEqual([...expenses, ...chunks, changed].map(({ record }) => record));
  });

  test('a trip filter returns that trip alone, with a cursor of its own', async () => {
    const device = await newDevice(server.url);
    const trip = created('trip');
    const { id } = trip.record;
    const place = created('place', id);
    await device.push(
      trip,
      place,
      created('vehicle'),
      created('place', 'other')
    );
    const { next } = await device.pull();
    expect(await device.page(next, id)).toEqual(resetPage);
    expect((await device.pull(CURSOR_START, id)).changes).toEqual([
      trip,
      place,
    ]);
  });
});

test('a restored server asks for a reset, however much was written since and however often the reply is lost', async () => {
  const server = await startServer();
  try {
    const a = await newDevice(server.url);
    const b = await secondDeviceOf(a);
    const [old, lost, fresh] = many(3, () => created('trip'));
    await a.push(old);
    await a.pull();
    await server.backUp();
    await a.push(lost);
    const { next } = await a.pull();
    await server.restore();
    await b.push(fresh);
    await b.pull();

    expect(await a.page(next)).toEqual(resetPage);
    expect(await a.pull(next)).toMatchObject({
      wasReset: true,
      changes: [old, fresh],
    });
  } finally {
    await server.stop();
  }
});
