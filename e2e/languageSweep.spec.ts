import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { FRONTEND } from '../tools/expo.ts';
import { sampleAddresses } from './support/routes.ts';
import { expect, records, seed, test } from './support/test.ts';
import { enlargeText } from './sweep/enlargeText.ts';
import { layoutFaults } from './sweep/layoutFaults.ts';
import { axeFindings, rawKeys } from './sweep/spokenFaults.ts';

const LOCALES = join(FRONTEND, 'src/shared/i18n/locales');
const HEIGHT = 844;

/** Larger text comes last, as it cannot be undone. */
const views = [
  { name: '320', width: 320, textScale: 1 },
  { name: '390', width: 390, textScale: 1 },
  { name: '390-large-text', width: 390, textScale: 1.3 },
];

const textsIn = (tree: object): string[] =>
  Object.values(tree).flatMap((value) =>
    typeof value === 'string' ? value : textsIn(value)
  );

const labelsIn = (language: string) =>
  readdirSync(join(LOCALES, language))
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) =>
      textsIn(JSON.parse(readFileSync(join(LOCALES, language, name), 'utf8')))
    );

/** Waits until nothing is loading and the page has stopped changing. */
async function untilSettled(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.evaluate(async () => {
    await document.fonts.ready;
    let before;
    do {
      before = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 100));
      await new Promise(requestAnimationFrame);
    } while (before !== document.body.innerHTML);
  });
}

/** Opens every fold, so that the fields inside are checked too. */
const unfold = (page: Page) =>
  page
    .locator('[aria-expanded="false"]:not([aria-haspopup])')
    .filter({ visible: true })
    .evaluateAll((folds: HTMLElement[]) =>
      folds.forEach((fold) => fold.click())
    );

for (const language of readdirSync(LOCALES)) {
  const labels = labelsIn(language);

  for (const { name, address } of sampleAddresses()) {
    test(`${name} reads well in ${language}`, async ({ page }) => {
      await seed(page, records.sampleLogbook(), { language });
      await page.goto(address);
      await untilSettled(page);
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      await unfold(page);
      await untilSettled(page);

      const faults = [...(await rawKeys(page)), ...(await axeFindings(page))];
      for (const view of views) {
        await page.setViewportSize({ width: view.width, height: HEIGHT });
        await untilSettled(page);
        if (view.textScale !== 1) {
          await page.evaluate(enlargeText, view.textScale);
          // A long list places its rows again once they have grown.
          await untilSettled(page);
        }
        const found = await page.evaluate(layoutFaults, labels);
        faults.push(...found.map((fault) => `${view.name}: ${fault}`));

        const folder = process.env.SWEEP_SCREENSHOTS;
        if (folder) {
          await page.screenshot({
            path: join(folder, `${name}-${language}-${view.name}.png`),
          });
        }
      }
      expect(faults).toEqual([]);
    });
  }
}
