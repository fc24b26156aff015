import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { clientOf } from '../../../testing/client.ts';
import { startServer } from '../../../testing/inProcessServer.ts';
import { createTestStore } from '../../../testing/testStore.ts';

const placement = {
  id: 'ferry',
  partner: 'Nordfähre',
  title: 'Über Nacht nach Oslo',
  text: 'Mit Strom an Bord.',
  url: 'https://example.com/ferry',
};
const entry = { ...placement, areas: ['trips'], lang: 'de' };

async function adsServedFrom(
  entries: object[] | undefined,
  ...queries: string[]
) {
  const store = createTestStore();
  const file = join(store.env.DATA_DIR, 'ads.json');
  mkdirSync(store.env.DATA_DIR);
  writeFileSync(file, `\uFEFF${JSON.stringify(entries)}`);
  try {
    const server = await startServer({
      store,
      env: { ADS_FILE: entries ? file : '' },
    });
    return await Promise.all(
      queries.map((query) => clientOf(server.url).ok('GET', `/ads?${query}`))
    ).finally(server.stop);
  } finally {
    await store.remove();
  }
}

test('there are no ads by default', async () => {
  expect(await adsServedFrom(undefined, 'area=trips&lang=de')).toEqual([[]]);
});

test('an ad is served without a token, in its areas and language only', async () => {
  expect(
    await adsServedFrom(
      [entry],
      'area=trips&lang=de',
      'area=trips&lang=fr',
      'area=vehicles&lang=de'
    )
  ).toEqual([[placement], [], []]);
});

test('a link that is not HTTPS stops the start, and is named', async () => {
  await expect(
    adsServedFrom([entry, { ...entry, url: 'javascript:alert(1)' }])
  ).rejects.toThrow('[1].url');
});
