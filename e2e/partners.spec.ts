import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { adAreas } from '@camper/domain/sync';
import type { Page, Request } from '@playwright/test';

import { ROOT } from '../tools/expo.ts';
import { startAppServer } from './support/appServer.ts';
import { sampleAddresses } from './support/routes.ts';
import { test as base, expect, records, seed, shown } from './support/test.ts';

const ad = {
  id: 'ferry',
  partner: 'Fjord Ferries',
  title: 'Cross with your camper',
  text: 'Daily sailings.',
  url: 'https://example.org/ferry',
  areas: adAreas,
  lang: 'en',
};
const campsite = (id: string, name: string | undefined, lat: number) => ({
  type: 'Feature',
  id,
  properties: { tourism: 'camp_site', name },
  geometry: { type: 'Point', coordinates: [5.32, lat] },
});
const campsites = {
  type: 'FeatureCollection',
  features: [
    campsite('node/2', undefined, 60.5),
    campsite('node/123', 'Fjord Camp', 60.39),
  ],
};

/** A server whose operator has given it an ad and two campsites. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  baseURL: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'camper-operator-'));
    const [adsFile, campsiteFile] = [
      join(folder, 'ads.json'),
      join(folder, 'campsites.geojson'),
    ];
    writeFileSync(adsFile, JSON.stringify([ad]));
    writeFileSync(campsiteFile, JSON.stringify(campsites));
    const server = await startAppServer({ ADS_FILE: adsFile });
    execFileSync(
      process.execPath,
      [join(ROOT, 'backend/src/main.ts'), 'campsites', campsiteFile],
      {
        env: {
          ...process.env,
          DATA_DIR: server.dataDir,
          DATABASE_URL: undefined,
        },
      }
    );
    await provide(server.url);
    await server.stop();
    rmSync(folder, { recursive: true });
  },
});

function adRequestsOf(page: Page) {
  const requests: Request[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/ads?') && requests.push(request)
  );
  return requests;
}

const slots = (page: Page) => page.getByTestId(/^ads-.*-slot$/);
const addressOf = (area: string) => (area === 'dashboard' ? '/' : `/${area}`);

test('acceptance 12: with default settings no screen has an ad slot, and no ad is requested', async ({
  page,
}) => {
  test.slow();
  const requests = adRequestsOf(page);
  await seed(page, records.sampleLogbook());
  for (const { address } of sampleAddresses()) {
    await page.goto(address);
    await expect(page.getByRole('heading').first()).toBeAttached();
    await expect(slots(page)).toHaveCount(0);
  }
  expect(requests).toEqual([]);
});

for (const area of adAreas) {
  test(`the toggle for ${area} shows a labelled ad there alone, asked for without a token`, async ({
    page,
  }) => {
    const requests = adRequestsOf(page);
    await page.goto('/settings');
    await shown(page, `settings-ads-${area}`).click();
    for (const other of adAreas.filter((one) => one !== area)) {
      await page.goto(addressOf(other));
      await expect(page.getByRole('tab').first()).toBeVisible();
      await expect(slots(page).filter({ visible: true })).toHaveCount(0);
    }
    await page.goto(addressOf(area));
    await expect(shown(page, `ads-${area}-slot`)).toContainText(
      /Partner ad.*Cross with your camper/
    );
    for (const request of requests) {
      expect(new URL(request.url()).search).toBe(`?area=${area}&lang=en`);
      expect(await request.allHeaders()).not.toHaveProperty('authorization');
    }
  });
}

test('the nearby search fills in name and coordinates, and says when it has no data or no server', async ({
  page,
}) => {
  await seed(page, [records.aTrip()]);
  await page.goto('/edit-accommodation/trip');
  await shown(page, 'accommodation-editor-place').click();
  async function searchAround(position: string) {
    await shown(page, 'accommodation-editor-position').fill(position);
    await shown(page, 'nearby-find').click();
  }

  await searchAround('48, 11');
  await expect(shown(page, 'nearby-none')).toContainText(
    'no campsite data within 50'
  );
  await shown(page, 'nearby-sheet-close').click();

  await page.context().setOffline(true);
  await searchAround('60.38, 5.32');
  await expect(shown(page, 'nearby-failed')).toContainText('cannot be reached');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(shown(page, 'nearby-result')).toHaveText([
    /Fjord Camp.*1\.1/,
    /without a name/,
  ]);
  await expect(shown(page, 'nearby-credit')).toContainText('OpenStreetMap');
  await shown(page, 'nearby-result').first().click();
  await expect(shown(page, 'accommodation-editor-name')).toHaveValue(
    'Fjord Camp'
  );
  await expect(shown(page, 'accommodation-editor-position')).toHaveValue(
    /^60\.390*, 5\.320*$/
  );
});
