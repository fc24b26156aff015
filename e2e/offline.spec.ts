import { expect, records, seed, shown, test } from './support/test.ts';

test.use({ serviceWorkers: 'allow' });

test('after one visit, the web app starts without a network, map and all', async ({
  page,
  context,
}) => {
  await seed(page, records.sampleLogbook());
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await page.goto('/trip/trip?section=map');
  await expect(shown(page, 'trip-detail')).toContainText('Tuscany in autumn');
  await expect(
    page.frameLocator('iframe').locator('.leaflet-marker-icon').first()
  ).toBeVisible();
  expect(
    await page.evaluate(() => document.fonts.check('15px Inter_400Regular'))
  ).toBe(true);
});
