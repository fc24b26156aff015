import { expect, type Page, test } from '@playwright/test';

import { enlargeText } from './sweep/enlargeText.ts';
import { layoutFaults } from './sweep/layoutFaults.ts';
import { axeFindings, rawKeys } from './sweep/spokenFaults.ts';

const LABEL = 'Free cancellation';
const ONE_LINE = 'white-space: nowrap; overflow: hidden';
const ELLIPSIS = `${ONE_LINE}; width: 60px; text-overflow: ellipsis`;

const text = (style: string, words = LABEL) =>
  `<div dir="auto" style="${style}">${words}</div>`;

const show = (page: Page, body: string) =>
  page.setContent(
    `<!doctype html><html lang="en"><title>Sample</title><body style="font: 16px/20px sans-serif; min-height: 100vh">${body}`
  );

const faultsOf = async (page: Page) => [
  ...(await page.evaluate(layoutFaults, [LABEL])),
  ...(await rawKeys(page)),
  ...(await axeFindings(page)),
];

const faulty = [
  ['a label cut at the side', text(`${ONE_LINE}; width: 60px`), 'clipped'],
  [
    'a label cut below',
    text('width: 100px; height: 20px; overflow: hidden'),
    'clipped',
  ],
  ['a label that ends in an ellipsis', text(ELLIPSIS), 'clipped'],
  [
    'a label off the screen',
    text('margin-left: 340px; white-space: nowrap'),
    'clipped',
  ],
  [
    'a word split over two lines',
    text('width: 60px; overflow-wrap: break-word'),
    'broken within a word',
  ],
  [
    'a placeholder too long for its field',
    `<input aria-label="Note" placeholder="${LABEL}" style="width: 40px">`,
    'clipped placeholder',
  ],
  ['labels on each other', text('') + text('margin-top: -18px'), 'overlapping'],
  ['a key', text('', 'search.placeholder'), 'raw key'],
  ['a key as a name', '<button aria-label="allHelp">?</button>', 'raw key'],
  ['an unfilled placeholder', text('', '{{count}} nights'), 'raw key'],
  ['a missing value', text('', 'NaN km'), 'raw key'],
  ['a button without a name', '<button></button>', 'axe button-name'],
  ['pale text', text('color: #ccc'), 'axe color-contrast'],
];

for (const [name, body, fault] of faulty) {
  test(`the sweep catches ${name}`, async ({ page }) => {
    await show(page, body);
    expect(await faultsOf(page)).toContainEqual(
      expect.stringMatching(`^${fault}: `)
    );
  });
}

test('the sweep catches a label that fits only until text grows', async ({
  page,
}) => {
  await show(page, text(`${ONE_LINE}; width: 145px`));
  expect(await faultsOf(page)).toEqual([]);
  await page.evaluate(enlargeText, 1.3);
  expect(await faultsOf(page)).toEqual([`clipped: ${LABEL}`]);
});

test("the sweep accepts wrapped text and an ellipsis in a user's name", async ({
  page,
}) => {
  await show(page, text('width: 110px') + text(ELLIPSIS, 'Camping du Lac'));
  expect(await faultsOf(page)).toEqual([]);
});
