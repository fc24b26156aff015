import { expect, records, seed, shown, test } from './support/test.ts';

const { anAccommodation, aTrip } = records;

test('the tab puts tonight on top, and searches and filters with a count and a reset', async ({
  page,
}) => {
  await seed(page, records.sampleLogbook());
  await page.goto('/accommodations');
  const rows = shown(page, 'accommodation-list-row');
  const totals = shown(page, 'accommodation-list-totals');
  await expect(totals).toContainText('6 accommodations');
  await expect(rows.first()).toContainText(/Tonight.*Querceto/);
  await expect(rows.filter({ hasText: 'Area Sosta' })).toContainText('Paid');

  await shown(page, 'accommodation-list-search').fill('qc-204');
  await expect(totals).toHaveText(/^1 accommodation.*2 nights.*34\.80/);
  await shown(page, 'accommodation-list-search').fill('');

  await shown(page, 'accommodation-list-kind-campsite').click();
  await shown(page, 'accommodation-list-filters').click();
  await shown(page, 'accommodation-filter-trip').click();
  await shown(page, 'accommodation-filter-trip-option-past').click();
  await expect(shown(page, 'accommodation-filter-show')).toHaveText(
    'Show 1 result'
  );
  await shown(page, 'accommodation-filter-dogs').click();
  await shown(page, 'accommodation-filter-show').click();
  await expect(shown(page, 'accommodation-list-filter-count')).toHaveText('3');
  await shown(page, 'accommodation-list-no-match').getByRole('button').click();
  await expect(totals).toContainText('6 accommodations');
});

test('the map shows the selection, and a pin leads to its accommodation', async ({
  page,
}) => {
  await seed(page, records.sampleLogbook());
  await page.goto('/accommodations');
  await shown(page, 'accommodation-list-view').click();
  await expect(page.getByText('3 have no position')).toBeVisible();

  await shown(page, 'accommodation-list-kind-pitch').click();
  await expect(async () => {
    await shown(page, 'accommodation-list-map').click();
    await expect(shown(page, 'accommodation-list-row')).toContainText(
      'Area Sosta Porto',
      { timeout: 1000 }
    );
  }).toPass();
  await shown(page, 'accommodation-list-row').click();
  await expect(page).toHaveURL(/accommodation\/harbour/);
});

test('statistics split New Year, count a free night in the average and leave a locked trip out', async ({
  page,
}) => {
  await seed(page, [
    aTrip(),
    anAccommodation({
      checkIn: '2024-12-30',
      checkOut: '2025-01-02',
      price: 20,
      country: 'NO',
    }),
    anAccommodation({
      id: 'free',
      kind: 'parking',
      checkIn: '2025-01-02',
      checkOut: '2025-01-03',
      isFree: true,
    }),
    aTrip({ id: 'secret', isProtected: true }),
    anAccommodation({ id: 'hidden', tripId: 'secret', price: 999 }),
  ]);
  await page.goto('/accommodations');
  await shown(page, 'accommodation-list-statistics').click();
  await expect(shown(page, 'accommodation-statistics-totals')).toHaveText(
    '4Nights2Stays25%Free nights'
  );
  await expect(shown(page, 'accommodation-statistics-averages')).toContainText(
    '€15.00'
  );
  await expect(shown(page, 'accommodation-statistics-countries')).toContainText(
    'Norway3 nights'
  );
  await expect(shown(page, 'trip-locked-note')).toHaveText(
    /1 locked trip is left out/
  );

  await shown(page, 'accommodation-statistics-period-2024').click();
  await expect(
    page.getByRole('img', { name: 'December, 2 nights' })
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'January, 0 nights' })
  ).toBeVisible();
});

test('a new filter shows its first result, wherever the list was scrolled to', async ({
  page,
}) => {
  await seed(page, records.grownLogbook(10));
  await page.goto('/accommodations');
  const totals = shown(page, 'accommodation-list-totals');
  await expect(totals).toContainText('150 accommodations');
  await shown(page, 'accommodation-list-row').first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(totals).not.toBeInViewport();
  await shown(page, 'accommodation-list-kind-hotel').click();
  await expect(totals).toBeInViewport();
});
