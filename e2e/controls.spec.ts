import { AxeBuilder } from '@axe-core/playwright';

import { expect, records, seed, shown, test } from './support/test.ts';

test.beforeEach(async ({ page }) => {
  await seed(page, records.sampleLogbook());
  await page.goto('/edit-trip');
});

test('a sheet rests on the lower edge, passes axe, and gives the focus back', async ({
  page,
}) => {
  const field = shown(page, 'trip-editor-vehicle');
  const sheet = shown(page, 'trip-editor-vehicle-option');
  await field.press('Enter');
  await expect
    .poll(async () => {
      const { y, height } = (await sheet.boundingBox())!;
      return y + height;
    })
    .toBeCloseTo(page.viewportSize()!.height, -1);
  const { violations } = await new AxeBuilder({ page })
    .include('[role=dialog]')
    .analyze();
  expect(violations).toEqual([]);

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(field).toBeFocused();
});

test('the space bar chooses an option', async ({ page }) => {
  const field = shown(page, 'trip-editor-vehicle');
  await field.click();
  const option = page.getByRole('dialog').getByRole('radio').last();
  const [name] = (await option.innerText()).split('\n');
  await option.press('Space');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field).toContainText(name);
});
