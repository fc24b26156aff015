import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, shown, test } from './support/test.ts';

const part = (page: Page, name: string) =>
  shown(page, `spreadsheet-import-${name}`);

async function pick(page: Page, content: string | Buffer) {
  await page.goto('/import-spreadsheet');
  const opening = page.waitForEvent('filechooser');
  await part(page, 'pick').click();
  const buffer = Buffer.from(content);
  await (
    await opening
  ).setFiles({ name: 'nights.csv', mimeType: 'text/csv', buffer });
}

async function confirm(page: Page) {
  await part(page, 'confirm').click();
  await expect(page).toHaveURL(/\/accommodations$/);
}

const history = Buffer.from(
  [
    'Unsere Nächte;;;;;',
    'Reise;Platz;Art;Anreise;Nächte;Preis pro Nacht (EUR)',
    'Harz;Camping Brockenhöhe;Campingplatz;03.05.21;2;18,50',
    'Harz;Am Rübenacker;Stellplatz;05.05.21;1;kostenlos',
    'Harz;Waldsee;Campingplatz;31.04.21;1;20',
    'Summe;;;;4;',
  ].join('\r\n'),
  'latin1'
);

test('a history is previewed, imported, and skipped the second time', async ({
  page,
}) => {
  await pick(page, history);
  await expect(part(page, 'planned')).toHaveText([
    /Camping Brockenhöhe.*2\snights.*€37\.00.*Paid.*New trip: Harz/,
    /Am Rübenacker.*Free/,
  ]);
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations
  ).toEqual([]);
  await part(page, 'list-problems').click();
  await expect(part(page, 'problem')).toHaveText([
    /Row 5, Check-in.*31\.04\.21/,
  ]);
  await confirm(page);

  await pick(page, history);
  await expect(part(page, 'confirm')).toHaveText('Nothing new to import');
  await part(page, 'list-skipped').click();
  await expect(part(page, 'skipped')).toHaveText([
    /Row 3.*Already/,
    /Row 4.*Already/,
    /Row 6.*sums/,
  ]);
});

test('unknown columns are assigned and ambiguities answered before anything can be imported', async ({
  page,
}) => {
  await pick(
    page,
    'Plaats,From,To,Price\nDe Duinen,03/04/2025,05/04/2025,250 kr'
  );
  await expect(part(page, 'missing-name')).toBeVisible();
  await part(page, 'column-0').click();
  await part(page, 'meaning-name').click();

  await expect(part(page, 'confirm')).toHaveText('Answer to continue');
  await expect(part(page, 'confirm')).toBeDisabled();
  await part(page, 'dateOrder-dayFirst').click();
  await part(page, 'currency-DKK').click();
  await part(page, 'priceBasis-per_night').click();
  await expect(part(page, 'planned')).toHaveText([
    /De Duinen.*Apr.*2\snights.*500\.00.*Travels 2025/,
  ]);
  await confirm(page);
});

test('a file of more than 20,000 rows is refused', async ({ page }) => {
  await pick(page, `Name,Date\n${'A,2025-06-14\n'.repeat(20_001)}`);
  await expect(part(page, 'refusal')).toContainText('The limit is 20,000 rows');
});
