import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  northwards,
  trackFile,
  windingRoad,
} from '../domain/testing/gpxFiles.ts';
import { inspectGpx } from '../tools/inspectGpx.ts';
import { expect, records, seed, shown, test } from './support/test.ts';

const { aTrip, aStage, aPlace } = records;

async function chooseFile(page: Page, content: string) {
  const path = test.info().outputPath('drive.gpx');
  writeFileSync(path, content);
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'gpx-import-pick').click();
  await (await chooser).setFiles(path);
}

async function openImport(page: Page) {
  await page.goto('/');
  await shown(page, 'dashboard-import-gpx').click();
}

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 48, longitude: 11, accuracy: 5 },
  });

  /** Walks north at 5 km/h, with a position every 30 seconds. */
  async function walk(page: Page, minutes: number) {
    const points = shown(page, 'tracking-points');
    await expect(points).toHaveText(/^1\D/);
    const path = northwards({
      points: minutes * 2 + 1,
      kmh: 5,
      everySeconds: 30,
    });
    for (const [index, { lat, lon }] of path.slice(1).entries()) {
      await page.clock.fastForward(30_000);
      await page
        .context()
        .setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
      await expect(points).toHaveText(new RegExp(`^${index + 2}\\D`));
    }
  }

  test('acceptance 3: a five-minute walk shows the banner and a growing distance, and is saved to a stage', async ({
    page,
  }) => {
    await seed(page, [aTrip()]);
    await page.clock.install();
    await page.goto('/');
    await shown(page, 'dashboard-start-tracking').click();
    await expect(shown(page, 'tracking-banner')).toContainText(
      /Recording\D*0\skm/
    );
    await expect(shown(page, 'tracking-foreground')).toBeVisible();

    await walk(page, 5);
    await expect(shown(page, 'tracking-distance')).toContainText(/0\.42\skm/);
    await expect(shown(page, 'tracking-elapsed')).toContainText('0:05:');

    await page.goBack();
    await expect(shown(page, 'dashboard')).toContainText('Active');
    await shown(page, 'tracking-banner').click();
    await shown(page, 'tracking-stop').click();
    await shown(page, 'tracking-from').fill('Bergen');
    await shown(page, 'tracking-save').click();
    await expect(shown(page, 'trip-detail')).toContainText(/Bergen.*0\.42\skm/);
    await expect(shown(page, 'tracking-banner')).toHaveCount(0);
  });

  test('with no trip it creates one, and after a reload the recording is back, paused', async ({
    page,
  }) => {
    await page.clock.install();
    await page.goto('/');
    await shown(page, 'dashboard-start-tracking').click();
    await shown(page, 'tracking-start').click();
    await expect(shown(page, 'tracking-trip-title-error')).toBeVisible();
    await shown(page, 'tracking-trip-title').fill('Weekend');
    await shown(page, 'tracking-start').click();
    await walk(page, 1);

    await page.reload();
    await expect(shown(page, 'tracking-banner')).toContainText(
      /Recording paused.*0\.08\skm/
    );
    await expect(shown(page, 'tracking-interrupted')).toBeVisible();
    await shown(page, 'tracking-resume').click();
    await expect(shown(page, 'tracking-points')).toHaveText(/^4\D/);
  });
});

test('acceptance 4: with location denied there is an explanation, a link, and no track', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await seed(page, [aTrip()]);
  await page.goto('/');
  await shown(page, 'dashboard-start-tracking').click();
  await expect(shown(page, 'tracking-problem')).toContainText('site settings');
  await shown(page, 'tracking-settings-help').click();
  await expect(page).toHaveURL(/recording-and-battery/);

  await page.goto('/trips');
  await expect(shown(page, 'trips-list-card')).toContainText('Planned');
  await expect(shown(page, 'tracking-banner')).toHaveCount(0);
});

test('acceptance 5: a file of 1,200 points is previewed and attached to the chosen stage, and exports as the same distance', async ({
  page,
}) => {
  await seed(page, [
    aTrip(),
    aStage({ fromName: 'Bergen', distanceKm: 5 }),
    aPlace(),
  ]);
  await openImport(page);
  await chooseFile(page, trackFile(northwards({ points: 1200 })));
  await expect(shown(page, 'gpx-import-distance')).toContainText(/24\skm/);
  await expect(shown(page, 'gpx-import-points')).toContainText('1,200');
  await expect(shown(page, 'gpx-import-dates')).toHaveText(/14 Jul 2026/);

  await shown(page, 'gpx-import-stage').click();
  await shown(page, 'gpx-import-stage-option-stage').click();
  await shown(page, 'gpx-import-save').dblclick();
  await expect(shown(page, 'trip-detail')).toContainText(/Bergen.*24\skm/);

  await page.reload();
  await shown(page, 'trip-detail-menu').click();
  const download = page.waitForEvent('download');
  await shown(page, 'trip-detail-export-gpx').click();
  expect(inspectGpx(readFileSync(await (await download).path()))).toMatchObject(
    {
      name: 'Bergen',
      pointsRead: 1200,
      km: 23.98,
      waypoints: 1,
    }
  );
});

test('acceptance 6: a text file renamed .gpx is refused', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'Shopping list: gas, bread');
  await expect(shown(page, 'gpx-import-refusal')).toContainText(
    'Not a readable GPX track'
  );
});

test('the largest file can be cancelled, and being longer than a stage, attaches to the trip', async ({
  page,
}) => {
  const file = trackFile(windingRoad(200_000));
  await seed(page, [aTrip()]);
  await openImport(page);
  const throttle = await page.context().newCDPSession(page);
  await throttle.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await chooseFile(page, file);
  await expect(shown(page, 'gpx-import-progress')).toBeVisible();
  await shown(page, 'gpx-import-cancel').click();
  await throttle.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await chooseFile(page, file);
  await expect(shown(page, 'gpx-import-too-long')).toContainText('2,000');
  await shown(page, 'gpx-import-save').click();
  await expect(page).toHaveURL(/trip\/trip\?section=map/);
  await page.goto('/trips');
  await expect(shown(page, 'trips-list-card')).toContainText(/2,\d{3}\skm/);
});
