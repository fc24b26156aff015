import { readFile } from 'node:fs/promises';

import ICAL from 'ical.js';

import { expect, records, seed, shown, test } from './support/test.ts';

const DETAIL = '/trip/trip/accommodation/accommodation';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ page }) => seed(page, records.sampleLogbook('2026-10-13')));

test('photos turn by scrolling, and the viewer opens on the one shown', async ({
  page,
}) => {
  await page.goto(DETAIL);
  const second = shown(page, 'accommodation-detail-photo').nth(1);
  await second.scrollIntoViewIfNeeded();
  await expect(shown(page, 'accommodation-detail-photo-count')).toHaveText(
    '2 / 2'
  );
  await second.click();
  await expect(shown(page, 'photo-viewer')).toContainText('2 of 2');
});

test('the reference is copied, and Back stays in reach at the end of the page', async ({
  page,
}) => {
  await page.goto(DETAIL);
  await shown(page, 'accommodation-detail-reference').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('QC-20418');
  await shown(page, 'accommodation-detail-delete').scrollIntoViewIfNeeded();
  await expect(shown(page, 'header-back')).toBeInViewport();
});

test('an independent parser reads the same event from both calendar files', async ({
  page,
}) => {
  async function eventsFrom(testId: string) {
    const downloading = page.waitForEvent('download');
    await shown(page, testId).click();
    const text = await readFile(await (await downloading).path(), 'utf8');
    return new ICAL.Component(ICAL.parse(text))
      .getAllSubcomponents('vevent')
      .map((component) => new ICAL.Event(component))
      .map(({ uid, summary, startDate }) => ({
        uid,
        summary,
        start: startDate.toString(),
      }));
  }
  await page.goto(DETAIL);
  const own = await eventsFrom('accommodation-detail-calendar');
  expect(own).toMatchObject([
    { summary: 'Camping Il Querceto', start: '2026-10-13' },
  ]);

  await shown(page, 'accommodation-detail-trip').click();
  await shown(page, 'trip-detail-menu').click();
  const all = await eventsFrom('trip-detail-export-calendar');
  expect(all).toHaveLength(4);
  expect(all).toContainEqual(own[0]);
});

test('deleting with its expenses returns to the trip, which has spent less', async ({
  page,
}) => {
  await page.goto('/trip/trip');
  await shown(page, 'trip-accommodations-row')
    .filter({ hasText: 'Querceto' })
    .click();
  await shown(page, 'accommodation-detail-delete').click();
  await shown(page, 'accommodation-detail-deletion-other').click();
  await expect(shown(page, 'trip-accommodations-row')).toHaveCount(3);
  await shown(page, 'trip-detail-section-expenses').click();
  await expect(shown(page, 'trip-expenses-EUR-total')).toHaveText('€166.40');
});

test('a browser says that it cannot send reminders', async ({ page }) => {
  await page.goto('/settings');
  await expect(shown(page, 'settings-reminders')).toBeDisabled();
  await expect(shown(page, 'settings-reminders')).toContainText(
    'Only the phone app'
  );
});
