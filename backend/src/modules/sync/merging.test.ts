import { entities, tripEntities } from '@camper/domain/records';

import {
  created,
  deleted,
  edited,
  FRIDAY,
  TUESDAY,
} from '../../../testing/changes.ts';
import {
  newDevice,
  secondDeviceOf,
  type TestDevice,
} from '../../../testing/client.ts';
import { onEachDatabase, refusedWith } from '../../../testing/suite.ts';

onEachDatabase((server) => {
  let a: TestDevice;
  let b: TestDevice;
  beforeEach(async () => {
    a = await newDevice(server.url);
    b = await secondDeviceOf(a);
  });

  test('every entity reaches the other device as it was sent, with unknown fields', async () => {
    const note = 'Ёлочка \0 "quoted" \ud83d 🚐';
    const changes = entities.map((entity) =>
      created(entity, 't', { future: { note } })
    );
    await a.push(...changes);
    expect((await b.pull()).changes).toEqual(changes);
  });

  test('an edit of the stored version is stored without a conflict', async () => {
    const original = created('expense', 't');
    await a.push(original);
    expect(await b.push(edited(original, { amount: 9 }))).toEqual([
      { id: original.record.id, status: 'stored' },
    ]);
  });

  test.each(['first', 'last'])(
    'of two offline edits the later wins when sent %s, and the reply carries the other',
    async (turn) => {
      const original = created('accommodation', 't');
      await a.push(original);
      const earlier = edited(original, { price: 60 });
      const later = edited(original, { notes: 'Loud', updatedAt: FRIDAY });
      const [first, second] =
        turn === 'first' ? [later, earlier] : [earlier, later];
      await a.push(first);
      expect(await b.push(second)).toEqual([
        {
          id: original.record.id,
          status: second === later ? 'stored' : 'superseded',
          other: first.record,
        },
      ]);
      expect((await a.pull()).records).toEqual([later.record]);
    }
  );

  test('a tombstone beats a later edit in either order, and keeps no content', async () => {
    const [one, two] = [created('place', 't'), created('place', 't')];
    await a.push(one, two);
    const tombstones = [deleted(one), deleted(two)];
    const late = [one, two].map((place) =>
      edited(place, { updatedAt: FRIDAY })
    );
    const withContent = {
      ...tombstones[1],
      record: { ...two.record, ...tombstones[1].record },
    };
    expect(
      await a.push(tombstones[0], late[0], late[1], withContent)
    ).toMatchObject([
      { status: 'stored' },
      { status: 'superseded', other: tombstones[0].record },
      { status: 'stored' },
      { status: 'stored', other: late[1].record },
    ]);
    expect((await b.pull()).records).toEqual(
      tombstones.map(({ record }) => record)
    );
  });

  test('a repeated push gets the same reply and changes nothing', async () => {
    const original = created('stage', 't');
    await a.push(original, edited(original));
    const body = {
      batchId: 'lost',
      changes: [edited(original, { updatedAt: FRIDAY })],
    };
    const first = await a.ok('POST', '/sync', body);
    const { next } = await b.pull();
    await server.restart();
    expect(first.results[0].other).toBeDefined();
    expect(await a.ok('POST', '/sync', body)).toEqual(first);
    expect((await b.pull(next)).changes).toEqual([]);
  });

  test('records with only the fields of the data model sync, and resending one is no conflict', async () => {
    const record = {
      id: 'v',
      name: 'Bulli',
      type: 'van',
      fuel: 'lpg',
      plate: null,
      updatedAt: TUESDAY,
      deletedAt: null,
    };
    const send = (name: string) =>
      a.ok('POST', '/sync', {
        changes: [{ entity: 'vehicle', record: { ...record, name } }],
      });
    expect(await send('Bulli')).toEqual({
      results: [{ id: 'v', status: 'stored' }],
    });
    expect(await send('Bulli')).toEqual({
      results: [{ id: 'v', status: 'stored' }],
    });
    expect(await send('Other')).toMatchObject({
      results: [{ status: 'superseded' }],
    });
  });

  test("a trip's tombstone deletes all in it, also what arrives later", async () => {
    const trip = created('trip');
    const tripId = trip.record.id;
    const content = tripEntities.map((entity) => created(entity, tripId));
    const elsewhere = created('place', 'other');
    await a.push(trip, ...content, elsewhere);
    const { next } = await b.pull();
    const tombstone = deleted(trip);
    const [sameBatch, late] = [
      created('place', tripId),
      created('place', tripId),
    ];
    await a.push(sameBatch, tombstone);
    const gone = (id: string) => ({ ...tombstone.record, id, tripId });

    expect(await b.push(late)).toEqual([
      { id: late.record.id, status: 'superseded', other: gone(late.record.id) },
    ]);
    const { records } = await b.pull(next);
    const expected = [...content, sameBatch, late].map(({ record }) =>
      gone(record.id)
    );
    expect(records).toEqual(
      expect.arrayContaining([tombstone.record, ...expected])
    );
    expect(records).toHaveLength(expected.length + 1);
  });

  const nested = JSON.parse(`${'['.repeat(50)}${']'.repeat(50)}`);
  test.each([
    [
      'a negative amount',
      created('expense', 't', { amount: -5 }),
      'invalid',
      'amount',
    ],
    ['a latitude of 91', created('place', 't', { lat: 91 }), 'invalid', 'lat'],
    ['no trip', created('stage'), 'invalid', 'tripId'],
    [
      'a running track',
      created('track', 't', { state: 'recording' }),
      'invalid',
      'state',
    ],
    [
      'the year 9999',
      created('trip', 't', { updatedAt: '9999-12-31T23:59:59.999Z' }),
      'invalid',
      'updatedAt',
    ],
    [
      'an unknown entity',
      { ...created('trip'), entity: 'constructor' },
      'unknownEntity',
      undefined,
    ],
    [
      '200 kB',
      created('trip', 't', { future: 'я'.repeat(100_000) }),
      'tooLarge',
      undefined,
    ],
    ['deep nesting', created('trip', 't', { nested }), 'tooLarge', undefined],
    ["its trip's id", created('place', 't', { id: 't' }), 'idTaken', undefined],
  ])(
    'a record with %s is refused and blocks no other',
    async (_fault, bad, cause, field) => {
      const good = created('vehicle');
      expect(await a.push(bad, good)).toEqual([
        { id: bad.record.id, status: 'refused', cause, field },
        { id: good.record.id, status: 'stored' },
      ]);
      expect((await b.pull()).changes).toEqual([good]);
    }
  );

  test('an id keeps its entity and its trip', async () => {
    const place = created('place', 't');
    await a.push(place);
    const { id } = place.record;
    const refused = { id, status: 'refused', cause: 'idTaken' };
    expect(
      await a.push(
        edited(place, { tripId: 'u' }),
        created('stage', 't', { id, updatedAt: FRIDAY })
      )
    ).toEqual([refused, refused]);
  });

  test('a malformed or oversized request is refused as a whole', async () => {
    for (const body of [
      {},
      { changes: [{ entity: 'trip', record: null }] },
      Buffer.from('{"cha'),
    ]) {
      expect(await a.call('POST', '/sync', body)).toMatchObject(
        refusedWith(400, 'badRequest')
      );
    }
    expect(await a.call('GET', '/sync?since=monday')).toMatchObject(
      refusedWith(400, 'badRequest')
    );
    const huge = {
      changes: [created('trip', 't', { future: 'x'.repeat(2_000_000) })],
    };
    expect(await a.call('POST', '/sync', huge)).toMatchObject(
      refusedWith(413, 'tooLarge')
    );
  });
});
