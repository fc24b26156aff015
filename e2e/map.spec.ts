import type { Page } from '@playwright/test';

import { expect, records, seed, shown, test } from './support/test.ts';

const { aTrip, anAccommodation } = records;

async function openPicker(page: Page) {
  await seed(page, [aTrip(), anAccommodation({ lat: 48, lon: 11 })]);
  await page.goto('/edit-accommodation/trip/accommodation');
  await shown(page, 'accommodation-editor-place').click();
  await shown(page, 'accommodation-editor-position-pick').click();
  const map = shown(page, 'pin-picker-map').frameLocator('iframe');
  await expect(map.getByRole('button', { name: '48, 11' })).toBeVisible();
  return map;
}

test('a tap on the map moves the pin', async ({ page }) => {
  const map = await openPicker(page);
  await map.locator('#map').click({ position: { x: 300, y: 500 } });
  await expect(shown(page, 'pin-picker-position')).not.toHaveText('48, 11');
  await shown(page, 'pin-picker-use').click();
  await expect(shown(page, 'accommodation-editor-position')).toHaveValue(
    /^4[3-7]\.\d+, 1[2-4]\.\d+$/
  );
});

test('no tile is asked for until the street map is accepted', async ({
  page,
}) => {
  const outside: string[] = [];
  await page.route(
    ({ hostname }) => hostname !== 'localhost',
    (route) => {
      outside.push(route.request().url());
      return route.fulfill({ status: 404 });
    }
  );
  await openPicker(page);
  await shown(page, 'pin-picker-map-streets').click();
  await expect(shown(page, 'pin-picker-map-streets-disclosure')).toContainText(
    'IP address'
  );
  expect(outside).toEqual([]);
  await shown(page, 'pin-picker-map-streets-disclosure-confirm').click();
  await expect.poll(() => outside[0]).toMatch(/\/15\/\d+\/\d+\.png$/);
  await expect(shown(page, 'pin-picker-map')).toContainText(
    '© OpenStreetMap contributors'
  );
});

test('3,000 pins become a few groups, and a title stays text', async ({
  page,
}) => {
  const map = await openPicker(page);
  const title = '<b>A & B</b> {{count}}<img src=x>';
  const pins = Array.from({ length: 3000 }, (_, at) => ({
    id: String(at),
    lat: 40 + (at % 60) / 4,
    lon: Math.floor(at / 60) / 2,
    title: 'Camp',
  }));
  pins.push({ id: 'far', lat: 68, lon: 15, title });
  await shown(page, 'pin-picker-map')
    .locator('iframe')
    .evaluate(
      (frame: HTMLIFrameElement, text) =>
        frame.contentWindow!.postMessage(text, '/'),
      JSON.stringify({
        type: 'content',
        pins,
        lines: [],
        reportsPinPress: false,
      })
    );
  await map.getByRole('button', { name: title }).click();
  await expect(map.locator('.title')).toHaveText(title);
  const counts = await map.locator('.group').allTextContents();
  expect(counts.length).toBeLessThan(100);
  expect(counts.reduce((sum, count) => sum + Number(count), 0)).toBe(3000);
});
