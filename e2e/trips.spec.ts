import { expect, records, seed, shown, test } from './support/test.ts';

const { aTrip } = records;

test('acceptance 1: a fresh install is empty, and a new trip adds exactly one card', async ({
  page,
}) => {
  await page.goto('/');
  await expect(shown(page, 'dashboard-empty')).toContainText('No trips yet');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(shown(page, 'trips-list-empty')).toContainText('No trips yet');

  await shown(page, 'trips-list-empty-new-trip').click();
  await shown(page, 'trip-editor-title').fill('Norway 2025');
  await shown(page, 'trip-editor-save').dblclick();
  await expect(shown(page, 'trips-list-card')).toHaveText([/Norway 2025/]);

  await page.reload();
  await expect(shown(page, 'trips-list-card')).toHaveText([/Norway 2025/]);
});

test('acceptance 2: an end before the start is refused, and nothing changes', async ({
  page,
}) => {
  await seed(page, [aTrip({ startDate: '2025-06-10', endDate: '2025-06-20' })]);
  await page.goto('/edit-trip/trip');
  await shown(page, 'trip-editor-title').fill('Renamed');
  await shown(page, 'trip-editor-end').fill('2025-06-09');
  await shown(page, 'trip-editor-save').click();
  await expect(shown(page, 'trip-editor-end-error')).toContainText(/start/i);
  await expect(shown(page, 'trip-editor-title')).toHaveValue('Renamed');

  await page.goto('/trips');
  await expect(shown(page, 'trips-list-card')).toHaveText([
    /Norway 2025.*10.*20 Jun/,
  ]);
});

test("the browser's back button asks before a dirty form is lost", async ({
  page,
}) => {
  await page.goto('/');
  await shown(page, 'dashboard-new-trip').click();
  await shown(page, 'trip-editor-title').fill('Half typed');
  await page.goBack();
  await shown(page, 'trip-editor-discard-cancel').click();
  await expect(shown(page, 'trip-editor-title')).toHaveValue('Half typed');
  await expect(page).toHaveURL(/edit-trip/);

  await page.goBack();
  await shown(page, 'trip-editor-discard-confirm').click();
  await expect(shown(page, 'dashboard-empty')).toBeVisible();
  await expect(shown(page, 'dashboard-draft')).toHaveCount(0);
});

test('a draft outlasts the tab, and a second tab takes over from the first', async ({
  page,
  context,
}) => {
  await page.goto('/edit-trip');
  await shown(page, 'trip-editor-title').fill('Half typed');
  await page.waitForTimeout(1000);

  const second = await context.newPage();
  await second.goto('/');
  await expect(page.getByText('Open in another tab')).toBeVisible();
  await shown(second, 'dashboard-draft-continue').click();
  await expect(shown(second, 'trip-editor-title')).toHaveValue('Half typed');
  await shown(second, 'trip-editor-save').click();
  await expect(shown(second, 'dashboard-trip')).toContainText('Half typed');
  await expect(shown(second, 'dashboard-draft')).toHaveCount(0);
});

test('trips are filtered, found, finished, reopened and deleted', async ({
  page,
}) => {
  await seed(page, records.sampleLogbook());
  await page.goto('/trips');
  const cards = shown(page, 'trips-list-card');
  await expect(cards).toHaveCount(3);
  await shown(page, 'trips-list-status-planned').click();
  await expect(cards).toHaveText([/Lofoten/]);
  await shown(page, 'trips-list-search').fill('alpenpasse');
  await page.getByRole('button', { name: 'Show all trips' }).click();
  await shown(page, 'trips-list-search').fill('TUSC');
  await expect(cards).toHaveCount(1);
  await cards.click();

  for (const [action, status] of [
    ['finish', 'Finished'],
    ['reopen', 'Active'],
  ]) {
    await shown(page, 'trip-detail-menu').click();
    await shown(page, `trip-detail-${action}`).click();
    await expect(shown(page, 'trip-detail-overview')).toContainText(status);
  }
  await shown(page, 'trip-detail-menu').click();
  await shown(page, 'trip-detail-delete').click();
  await shown(page, 'trip-detail-deletion-confirm').click();
  await shown(page, 'trips-list-search').fill('');
  await expect(cards).toHaveCount(2);
});

test("errors come in the user's language, which Settings changes at once", async ({
  page,
}) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await page.getByRole('button', { name: 'Zurück' }).click();
  await shown(page, 'dashboard-new-trip').click();
  await shown(page, 'trip-editor-title').fill('x'.repeat(81));
  await shown(page, 'trip-editor-save').click();
  await expect(shown(page, 'trip-editor-title-error')).toContainText(
    '80 Zeichen'
  );
});

test('a refused Save brings its error into view, and an addition shows in its section', async ({
  page,
}) => {
  await seed(page, records.sampleLogbook());
  await page.goto('/edit-accommodation/trip/harbour');
  await shown(page, 'accommodation-editor-booking').click();
  await shown(page, 'accommodation-editor-status-cancelled').click();
  await shown(page, 'accommodation-editor-save').click();
  await expect(
    shown(page, 'accommodation-editor-refund-EUR-error')
  ).toBeInViewport({ ratio: 1 });

  await page.goto('/trip/trip');
  await shown(page, 'trip-detail-add').click();
  await shown(page, 'trip-detail-add-expense').click();
  await shown(page, 'expense-editor-amount').fill('12.34');
  await shown(page, 'expense-editor-save').click();
  await expect(shown(page, 'trip-detail')).toContainText('€12.34');
});
