import type { Page } from '@playwright/test';

import { addPhotos, makeJpeg } from './support/images.ts';
import { expect, shown, test } from './support/test.ts';

const history = [
  'Trip,Name,Kind,Check-in,Check-out,Price per night,Currency',
  'Lakes 2024,Camping Müritz,Campsite,2024-07-01,2024-07-04,24,EUR',
  'Lakes 2024,Harbour car park,Parking,2024-07-04,2024-07-05,free,EUR',
].join('\n');

function camperOn(page: Page) {
  const field = (name: string) => shown(page, `accommodation-editor-${name}`);
  const detail = (name: string) => shown(page, `accommodation-detail-${name}`);
  async function press(...names: string[]) {
    for (const name of names) await field(name).click();
  }
  async function save() {
    await press('save');
    await expect(field('name')).toBeHidden();
  }
  async function find(query: string) {
    await page.goto('/accommodations');
    await shown(page, 'accommodation-list-search').fill(query);
    return shown(page, 'accommodation-list-row');
  }
  return {
    field,
    detail,
    press,
    save,
    find,
    async wakeUpOn(day: string) {
      await page.clock.setSystemTime(new Date(`${day}T10:00:00`));
      await page.goto('/');
    },
    async book(name: string, checkIn: string, checkOut: string, price: string) {
      await field('name').fill(name);
      await press(
        'dates',
        `day-${checkIn}`,
        `day-${checkOut}`,
        'calendar-done'
      );
      await field('price').fill(price);
      await press('booking', 'status-confirmed');
    },
    async pay(amount?: string) {
      await detail('record-payment').click();
      if (amount) await shown(page, 'expense-editor-amount').fill(amount);
      await shown(page, 'expense-editor-save').click();
      await expect(shown(page, 'expense-editor')).toBeHidden();
    },
  };
}

test('a season: import, book ahead, arrive, extend, pay, cancel, and find the place again', async ({
  page,
}) => {
  test.slow();
  const { field, detail, press, save, find, wakeUpOn, book, pay } =
    camperOn(page);
  const row = (name: string) =>
    shown(page, 'trip-accommodations-row').filter({ hasText: name });
  const back = () => shown(page, 'header-back').click();

  await test.step('import a history', async () => {
    await wakeUpOn('2026-03-01');
    await page.getByRole('tab', { name: 'Accommodations' }).click();
    await shown(page, 'accommodation-list-menu').click();
    await shown(page, 'accommodation-list-import').click();
    const choosing = page.waitForEvent('filechooser');
    await shown(page, 'spreadsheet-import-pick').click();
    await (
      await choosing
    ).setFiles({
      name: 'nights.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(history),
    });
    await shown(page, 'spreadsheet-import-confirm').click();
    await expect(shown(page, 'accommodation-list-row')).toHaveCount(2);
  });

  await test.step('book two places ahead, with prepayments', async () => {
    await page.goto('/edit-trip');
    await shown(page, 'trip-editor-title').fill('Summer 2026');
    await shown(page, 'trip-editor-start').fill('2026-06-10');
    await shown(page, 'trip-editor-end').fill('2026-06-20');
    await shown(page, 'trip-editor-save').click();
    await shown(page, 'dashboard-trip').click();

    await shown(page, 'trip-accommodations-empty-action').click();
    await book('Camping Müritz', '2026-06-10', '2026-06-14', '30');
    await press('kind-campsite');
    await field('bookingRef').fill('MZ-77');
    await field('balanceDueOn').fill('2026-06-10');
    await save();
    await row('Camping Müritz').click();
    await pay('40');
    await expect(detail('still-to-pay')).toContainText('€80.00');
    await back();

    await shown(page, 'trip-accommodations-gap').click();
    await book('Haus Seeblick', '2026-06-15', '2026-06-20', '50');
    await save();
    await row('Haus Seeblick').click();
    await pay('100');
    await back();
    await expect(shown(page, 'trip-accommodations-covered')).toHaveText(
      '9 of 10'
    );
    await expect(shown(page, 'trip-accommodations-still-to-pay')).toContainText(
      '€230.00'
    );
  });

  await test.step('arrive, with no signal', async () => {
    await wakeUpOn('2026-06-10');
    await expect(shown(page, 'dashboard-attention')).toContainText(
      /Balance due today.*€80\.00/
    );
    await page.context().setOffline(true);
    await shown(page, 'dashboard-tonight-open').click();
    await expect(detail('reference')).toContainText('MZ-77');
    await expect(detail('visit')).toContainText(/2024.*€72\.00/);
    await page.context().setOffline(false);
  });

  await test.step('stay one more night, and add electricity and photos', async () => {
    await wakeUpOn('2026-06-14');
    await shown(page, 'dashboard-tonight-extend').click();
    await save();
    await shown(page, 'dashboard-tonight-open').click();
    await expect(detail('nights')).toHaveText('5nights');

    await detail('edit').click();
    await press('extras', 'add-extra', 'extra-electricity');
    await field('extras.0.amount').fill('0.65');
    await field('extras.0.quantity').fill('12.5');
    await addPhotos(page, 'accommodation-editor-photos', [
      await makeJpeg(page, 'lake.jpg'),
      await makeJpeg(page, 'pitch.jpg'),
    ]);
    await expect(page.getByLabel('Edit photo 2 of 2')).toBeVisible();
    await save();
    await expect(detail('bill-total')).toContainText('€158.13');
    await expect(detail('photo-count')).toHaveText('1 / 2');
  });

  await test.step('pay the rest', async () => {
    await expect(detail('record-payment')).toContainText('€118.13');
    await pay();
    await expect(detail('paid')).toBeVisible();
  });

  await test.step('cancel the other booking, with part of it refunded', async () => {
    await detail('trip').click();
    await row('Haus Seeblick').click();
    await detail('edit').click();
    await press('booking', 'status-cancelled');
    await field('refund-EUR').fill('75');
    await save();
    await expect(detail('payment')).toContainText('€25.00');
    await back();
    await expect(shown(page, 'trip-accommodations-covered')).toHaveText(
      '5 of 10'
    );
    await shown(page, 'trip-detail-section-expenses').click();
    await expect(shown(page, 'trip-expenses-EUR-total')).toHaveText('€183.13');
  });

  await test.step('find the place again next spring', async () => {
    await wakeUpOn('2027-04-01');
    const found = await find('mueritz');
    await expect(found).toHaveText([/€158\.13.*Paid/, /€72\.00.*Paid/]);
    await found.first().click();
    await expect(detail('facts')).toContainText('Visit 2');
    await detail('again').click();
    await expect(field('name')).toHaveValue('Camping Müritz');
  });
});
