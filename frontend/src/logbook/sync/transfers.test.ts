import { realServer } from '@testing/sync/realServer';
import { chunksOfTrack, packTrack, trackRecords } from '@camper/domain/gps';
import { runAtOnce } from '@camper/domain/slices';
import { settle } from '@testing/memoryStorage';
import {
  anAccommodation,
  anExpense,
  aPhoto,
  aPlace,
  aStage,
  aTrip,
} from '@testing/records';
import { slowLink } from '@testing/sync/slowLink';
import {
  jpeg,
  link,
  linkedPair,
  syncAll,
  testDevice,
} from '@testing/sync/testDevice';

import { ApiError } from '@/shared/api/apiError';

import { windingRoad } from '../../../../domain/testing/gpxFiles';
import { put, remove } from '../store/changes';

const server = realServer();

async function addPhotos(device, count) {
  for (let index = 1; index <= count; index++) {
    device.files.set(`photo${index}`, jpeg(index));
    await device.commit(aPhoto({ id: `photo${index}` }));
  }
}

test('when the third of five uploads stalls, four arrive and one is retried at the next sync', async () => {
  const [a, b] = await linkedPair(server.url, aTrip(), anAccommodation());
  await addPhotos(a, 5);
  a.network = (name, send, [id]) =>
    name === 'uploadPhoto' && id === 'photo3'
      ? Promise.reject(new ApiError('timeout'))
      : send();
  await syncAll(a, b);
  expect([...b.files.keys()]).toEqual(['photo1', 'photo2', 'photo4', 'photo5']);
  expect(
    (await a.records('photo')).map(({ remotePath }) => !!remotePath)
  ).toEqual([true, true, false, true, true]);
  expect(a.sync.status()).toMatchObject({
    waitingPhotos: 1,
    photoProblem: 'timeout',
  });

  a.goOnline();
  await syncAll(a, b);
  expect([...b.files.get('photo3')]).toEqual([...jpeg(3)]);
  expect(a.calls.filter(({ name }) => name === 'uploadPhoto')).toHaveLength(6);
});

test('a deleted photo’s file goes from the other device, also one that is being fetched', async () => {
  const [a, b] = await linkedPair(server.url, aTrip(), anAccommodation());
  await addPhotos(a, 2);
  await syncAll(a);
  b.network = async (name, send, [id]) => {
    const reply = await send();
    if (id === 'photo2')
      await b.commit(remove('photo', { id, tripId: 'trip' }));
    return reply;
  };
  await syncAll(b, b, a);
  await settle();
  for (const device of [a, b])
    expect([...device.files.keys()]).toEqual(['photo1']);
});

test('an image that the server acknowledged and then lost is uploaded again', async () => {
  const [a, b] = await linkedPair(server.url, aTrip(), anAccommodation());
  await addPhotos(a, 1);
  a.network = async (name, send) => {
    if (name === 'uploadPhoto') await server.backUp();
    return send();
  };
  await syncAll(a);
  a.goOnline();
  await server.restore();
  await syncAll(a, b);
  expect(b.files.has('photo1')).toBe(true);
});

test('a running recording is not sent', async () => {
  const [a, b] = await linkedPair(server.url, aTrip());
  await a.commit(
    put('track', {
      id: 'track',
      tripId: 'trip',
      source: 'recorded',
      state: 'recording',
      distanceKm: 0,
    })
  );
  await syncAll(a, b);
  expect(await b.records('track')).toEqual([]);
  expect(a.sync.status()).toMatchObject({
    waitingRecords: 0,
    refusedRecords: 0,
  });
});

test('whichever write of a sync the store stops at, the next sync ends with nothing lost', async () => {
  for (let stopAt = 0, hasStopped = true; hasStopped; stopAt++) {
    const [a, b] = await linkedPair(
      server.url,
      aTrip(),
      anAccommodation(),
      aStage()
    );
    await a.commit(aPlace(), remove('stage', { id: 'stage', tripId: 'trip' }));
    await a.edit('accommodation', { notes: 'Loses' });
    await syncAll(a);
    b.clockLead = 1000;
    await b.edit('accommodation', { notes: 'Wins' });
    await b.edit('stage', { notes: 'Meets a deletion' });
    await b.commit(anExpense());
    await addPhotos(b, 1);
    await settle();

    let writes = 0;
    b.beforeWrite = () => {
      if (writes++ >= stopAt) throw new Error('The phone died.');
    };
    await syncAll(b);
    await settle();
    hasStopped = writes > stopAt;
    b.beforeWrite = () => {};
    await b.restart();
    await syncAll(b, a);

    for (const device of [a, b]) {
      expect(await device.records('accommodation')).toMatchObject([
        { notes: 'Wins' },
      ]);
      const counts = await Promise.all(
        ['place', 'expense', 'stage'].map(
          async (entity) => (await device.records(entity)).length
        )
      );
      expect([stopAt, ...counts, device.files.size]).toEqual([
        stopAt,
        1,
        1,
        0,
        1,
      ]);
    }
    expect(await b.sync.readReviews()).toMatchObject({
      versions: [{ version: { notes: 'Loses' } }],
      removedWork: [{ subject: { notes: 'Meets a deletion' } }],
    });
    if (!hasStopped) expect(stopAt).toBeGreaterThan(20);
  }
}, 300_000);

test('a 200,000-point track reaches a second device over a 50 kB/s link, its chunks first', async () => {
  const slow = await slowLink(server.url, 50_000);
  try {
    const [a, b] = [await testDevice(slow.url), await testDevice(slow.url)];
    await a.commit(aTrip());
    await link(b, a);
    const packed = runAtOnce(packTrack(windingRoad(200_000)));
    const { track, chunks } = trackRecords(packed, {
      id: 'track',
      tripId: 'trip',
      source: 'gpx',
    });
    await a.commit(
      put('track', track),
      ...chunks.map((chunk) => put('trackchunk', chunk))
    );
    await syncAll(a, b);

    const [arrived] = await b.records('track');
    expect(arrived.pointCount).toBe(200_000);
    expect(chunksOfTrack(arrived, await b.records('trackchunk'))).toEqual(
      packed.chunks
    );
    expect(
      a.calls
        .findLast(({ name }) => name === 'pushChanges')
        .args[0].changes.at(-1).entity
    ).toBe('track');
    expect([
      a.sync.status().syncFailures,
      b.sync.status().syncFailures,
    ]).toEqual([0, 0]);
  } finally {
    slow.close();
  }
}, 300_000);
