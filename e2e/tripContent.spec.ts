import { expect, records, seed, shown, test } from './support/test.ts';

const { aPlace, aStage, aTrack, aTrip, anExpense } = records;

test('the map draws the route, and a pin leads to its place', async ({
  page,
}) => {
  await seed(page, [aTrip(), aPlace({ lat: 48, lon: 11.2 }), ...aTrack()]);
  await page.goto('/trip/trip?section=map');
  await expect(shown(page, 'trip-map-track')).toContainText('Imported track');
  await shown(page, 'trip-map-view')
    .frameLocator('iframe')
    .getByRole('button', { name: 'Viewpoint' })
    .click();
  await shown(page, 'trip-map-place').click();
  await expect(shown(page, 'place-editor-title')).toHaveValue('Viewpoint');
});

test("a new stage joins the timeline and the year's totals", async ({
  page,
}) => {
  const date = `${new Date().getFullYear()}-01-01`;
  await seed(page, [
    aTrip(),
    aStage({ date, toName: 'Oslo', distanceKm: 1000 }),
    anExpense({ date }),
    anExpense({ id: 'toll', date, amount: 250, currency: 'NOK' }),
  ]);
  await page.goto('/trip/trip?section=stages');
  await shown(page, 'trip-detail-add').click();
  await shown(page, 'trip-detail-add-stage').click();
  await shown(page, 'stage-editor-to').fill('Bergen');
  await shown(page, 'stage-editor-distance').pressSequentially('463,2');
  await expect(shown(page, 'stage-editor-distance')).toHaveValue('463,2');
  await shown(page, 'stage-editor-save').click();
  await expect(page.getByText('Oslo – Bergen')).toBeVisible();

  await page.goto('/');
  await expect(shown(page, 'dashboard-totals-distance')).toContainText('1,463');
  await expect(shown(page, 'dashboard-totals-spend')).toHaveText([/60/, /250/]);
});
