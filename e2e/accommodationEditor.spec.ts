import type { Page } from '@playwright/test';

import { expect, records, seed, shown, test } from './support/test.ts';

const { aTrip, anAccommodation } = records;
const part = (page: Page, name: string) =>
  shown(page, `accommodation-editor-${name}`);

async function press(page: Page, ...names: string[]) {
  for (const name of names) await part(page, name).click();
}

async function save(page: Page) {
  await press(page, 'save');
  await expect(part(page, 'name')).toBeHidden();
}

test('acceptance 7: a holiday rental from the 1st to the 4th at 50 EUR shows 3 nights and 150 EUR, and its filter lists it', async ({
  page,
}) => {
  await seed(page, [aTrip({ startDate: '2025-06-01' }), anAccommodation()]);
  await page.goto('/edit-accommodation');
  await part(page, 'name').fill('Casa Rosa');
  await press(
    page,
    'kind-holiday_rental',
    'dates',
    'day-2025-06-01',
    'day-2025-06-04',
    'calendar-done'
  );
  await part(page, 'price').fill('50');
  await expect(part(page, 'nights')).toHaveText('3 nights');
  await expect(part(page, 'total')).toHaveText('€150.00');
  await save(page);

  await page.getByRole('tab', { name: 'Accommodations' }).click();
  await expect(page.getByText('Fjord Camp')).toBeVisible();
  await shown(page, 'accommodation-list-kind-holiday_rental').click();
  await expect(shown(page, 'accommodation-list-row')).toContainText(
    /3\snights.*€150\.00/
  );
  await expect(page.getByText('Fjord Camp')).toBeHidden();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'en-US' });

  test('3 December at 15:00 is still that in Auckland', async ({
    page,
    browser,
  }) => {
    await seed(page, [
      aTrip(),
      anAccommodation({ checkIn: '2026-12-01', checkOut: '2026-12-02' }),
    ]);
    const address = '/edit-accommodation/trip/accommodation';
    await page.goto(address);
    await press(page, 'dates');
    await expect(part(page, 'weekdays')).toHaveText(/^Sun/);
    await press(page, 'day-2026-12-03', 'calendar-done', 'arrival');
    await part(page, 'checkInTime').fill('15:00');
    await save(page);

    const auckland = await browser.newPage({
      timezoneId: 'Pacific/Auckland',
      locale: 'en-GB',
      storageState: await page.context().storageState({ indexedDB: true }),
    });
    await auckland.goto(address);
    await expect(part(auckland, 'dates')).toContainText('3–4 Dec 2026');
    await expect(part(auckland, 'arrival')).toContainText('15:00');
    await auckland.close();
  });
});

test.describe('with a position', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 62.472, longitude: 6.155 },
  });

  test('tonight takes two taps and a name', async ({ page }) => {
    await seed(page, [aTrip({ startDate: '2025-06-01' })]);
    await page.goto('/');
    await shown(page, 'dashboard-tonight-here').click();
    await expect(part(page, 'tonight')).toContainText('62.472, 6.155');
    await part(page, 'name').fill('Hjelsetgården');
    await save(page);
    await expect(shown(page, 'dashboard')).toContainText('Hjelsetgården');
  });
});
