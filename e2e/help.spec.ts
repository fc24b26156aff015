import { expect, shown, test } from './support/test.ts';

test('the help button keeps a draft, and so does a change of language', async ({
  page,
}) => {
  await page.goto('/');
  await shown(page, 'dashboard-new-trip').click();
  await shown(page, 'trip-editor-title').fill('Half typed');
  await shown(page, 'header-help').click();
  await shown(page, 'help-article-centre').click();
  await shown(page, 'help-centre-article-language-and-units').click();
  await shown(page, 'help-article-action').click();

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(
    page.getByRole('heading', { name: 'Einstellungen' })
  ).toBeVisible();

  await expect(async () => {
    await shown(page, 'header-back').click({ timeout: 1000 });
    await expect(shown(page, 'trip-editor')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(shown(page, 'trip-editor-title')).toHaveValue('Half typed');
  await expect(shown(page, 'trip-editor-save')).toContainText('Speichern');
});

test('a search with a typo leads to an article, whose button opens its screen', async ({
  page,
}) => {
  await page.goto('/help');
  await shown(page, 'help-centre-search').fill('spredsheet import');
  await shown(page, 'help-search-hit-import-a-spreadsheet').click();
  await shown(page, 'help-article-action').click();
  await expect(page).toHaveURL(/\/import-spreadsheet$/);
});

test('a phrase is shown large in the language of the desk', async ({
  page,
}) => {
  await page.goto('/help/glossary');
  await page
    .getByTestId(/^help-glossary-phrase-/)
    .first()
    .click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  const phrase = shown(page, 'help-large-text');
  await expect(phrase).toHaveAttribute('lang', 'ru');
  await expect(phrase).toHaveText(/^[А-ЯЁ]/);
  const size = await phrase.evaluate((text) => getComputedStyle(text).fontSize);
  expect(parseFloat(size)).toBeGreaterThanOrEqual(32);
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});
