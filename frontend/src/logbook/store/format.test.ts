import { chunksOfTrack, decodePoints } from '@camper/domain/gps';
import { parseVersion, tripEntities } from '@camper/domain/records';
import { memoryStorage } from '@testing/memoryStorage';
import { openLogbook } from '@testing/openLogbook';
import { anExpense } from '@testing/records';

import { damageReports } from './damage';
// The stored values of the web app, after a GPX import, a deletion, a sync and a half-typed edit.
import format1 from './fixtures/format-1.json';

test('a logbook of format 1 opens whole', async () => {
  const logbook = await openLogbook(memoryStorage(Object.entries(format1)));
  const { read } = logbook;
  expect(read.trip('secret')).toEqual({
    locked: true,
    id: 'secret',
    title: 'Surprise',
  });
  await logbook.unlock('secret');

  const counts = {};
  for (const entity of tripEntities) {
    const records = await read.allRecords(entity);
    counts[entity] = records.length;
    for (const record of records)
      expect(parseVersion(entity, record)).toEqual({
        ok: true,
        version: record,
      });
  }
  expect(counts).toEqual({
    stage: 3,
    place: 1,
    accommodation: 7,
    expense: 2,
    photo: 4,
    track: 1,
    trackchunk: 1,
  });
  expect(
    read
      .trips()
      .map(({ title }) => title)
      .sort()
  ).toEqual([
    'Alpenpässe und Seen',
    'Lofoten',
    'Surprise',
    'Tuscany in autumn',
  ]);
  expect(read.trip('trip').summary).toMatchObject({
    accommodationCount: 4,
    spendByYear: { 2026: { EUR: 74 } },
  });
  expect(read.vehicles()).toMatchObject([{ lengthM: 6.99 }]);
  expect(read.drafts()).toMatchObject([
    { title: 'Lofoten', values: { notes: 'Book the ferry' } },
  ]);
  expect(await read.tripRecords('accommodation', 'secret')).toMatchObject([
    { name: 'Ёлочка «№ 1»' },
  ]);

  const [track] = await read.allRecords('track');
  const chunks = chunksOfTrack(track, await read.allRecords('trackchunk'));
  expect(chunks.flatMap(decodePoints)).toHaveLength(300);

  await expect(logbook.commit([anExpense()])).rejects.toMatchObject({
    reason: 'deleted',
  });
  expect(read.deviceValues(damageReports, () => [])).toEqual([]);
});
