import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { addPhotos, makeJpeg, storedJpegs } from './support/images.ts';
import { expect, shown, test } from './support/test.ts';

const FIELD = 'accommodation-editor-photos';
const part = (page: Page, name: string) =>
  shown(page, `accommodation-editor-${name}`);

async function add(
  page: Page,
  files: Parameters<typeof addPhotos>[2],
  total: number
) {
  await addPhotos(page, FIELD, files);
  await expect(
    page.getByLabel(`Edit photo 1 of ${total}`, { exact: true })
  ).toBeAttached({ timeout: 60_000 });
  await expect(part(page, 'photos-progress')).toBeHidden();
}

test.beforeEach(({ page }) => page.goto('/edit-accommodation'));

test('a trip, its accommodation and a photo are all there after a reload', async ({
  page,
}) => {
  await add(page, await makeJpeg(page, 'pitch.jpg'), 1);
  await part(page, 'name').fill('Fjord Camp');
  await part(page, 'newTripTitle').fill('Norway 2025');
  await part(page, 'save').click();
  await expect(part(page, 'name')).toBeHidden();

  await page.goto('/trips');
  await expect(shown(page, 'trips-list-card')).toHaveText([/Norway 2025/]);
  await page.goto('/accommodations');
  await page.getByText('Fjord Camp').click();
  await page.getByLabel('Open photo 1 of 1').click();
  await expect(
    shown(page, 'photo-viewer-photo').locator('img')
  ).toHaveJSProperty('naturalWidth', 300);
});

test('every EXIF orientation is stored upright and without GPS data, whatever the file is called', async ({
  page,
}) => {
  const files = await Promise.all(
    [1, 3, 5, 6, 8].map((orientation) =>
      makeJpeg(page, `${orientation}.heic`, { orientation })
    )
  );
  await add(
    page,
    files.map((file) => ({ ...file, mimeType: 'image/heic' })),
    5
  );
  const stored = await storedJpegs(page);
  expect(stored).toHaveLength(10);
  for (const { reds, ...file } of stored) {
    expect(file).toMatchObject({
      width: 300,
      height: 200,
      isJpeg: true,
      hasMetadata: false,
    });
    expect(reds.map((red) => red > 128)).toEqual([true, false, false, false]);
  }
});

test('a tall screenshot keeps its size, a large photo shrinks, and bad files are named', async ({
  page,
}) => {
  const junk = (name: string, mimeType: string) => ({
    name,
    mimeType,
    buffer: Buffer.from('no image'),
  });
  await add(
    page,
    [
      junk('notes.txt', 'text/plain'),
      junk('IMG_1.HEIC', 'image/heic'),
      await makeJpeg(page, 'screenshot.jpg', { width: 1080, height: 3600 }),
      await makeJpeg(page, 'large.jpg', { width: 4000, height: 3000 }),
    ],
    2
  );
  await expect(part(page, 'photos-problems')).toContainText(
    /“notes.txt” is not a readable image.*“IMG_1.HEIC” is a HEIC image/s
  );
  const sizes = (await storedJpegs(page))
    .filter(({ isFull }) => isFull)
    .map(({ width, height }) => `${width}×${height}`);
  expect(sizes.sort()).toEqual(['1080×3600', '2309×1732']);
});

test('photos are reordered by dragging, and the viewer swipes and zooms', async ({
  page,
}) => {
  await add(
    page,
    [await makeJpeg(page, 'a.jpg'), await makeJpeg(page, 'b.jpg')],
    2
  );
  async function drag(from: { x: number; y: number }, by: number, holdMs = 0) {
    await page.mouse.move(from.x + 30, from.y + 30);
    await page.mouse.down();
    await page.waitForTimeout(holdMs);
    await page.mouse.move(from.x + 30 + by, from.y + 30, { steps: 20 });
    await page.mouse.up();
  }
  const first = part(page, 'photos-photo').first();
  const source = () => first.locator('img').getAttribute('src');
  await first.click();
  await part(page, 'photos-caption').fill('Was first');
  await part(page, 'photos-done').click();
  const before = await source();
  await drag((await first.boundingBox())!, 100, 1000);
  await expect.poll(source).not.toBe(before);

  await first.click();
  await part(page, 'photos-view').click();
  await expect(shown(page, 'photo-viewer-title')).toHaveText('Photo 1 of 2');
  await drag({ x: 300, y: 400 }, -250);
  await expect(shown(page, 'photo-viewer')).toContainText(
    /Photo 2 of 2.*Was first/
  );
  await shown(page, 'photo-viewer-zoom').click();
  await expect
    .poll(
      async () => (await shown(page, 'photo-viewer-photo').boundingBox())?.width
    )
    .toBeCloseTo(3 * 390, 0);
});

test('the sample photos come out upright, within 4 megapixels and without metadata', async ({
  page,
}) => {
  test.skip(!process.env.SAMPLES_DIR, 'SAMPLES_DIR is not set');
  const folder = join(process.env.SAMPLES_DIR!, 'photos');
  const jpegs = (names: RegExp) =>
    readdirSync(folder)
      .filter((name) => names.test(name))
      .map((name) => join(folder, name));
  const turned = jpegs(/^(Landscape|Portrait).*\.jpg$/);
  await add(page, turned, turned.length);

  // Each series is one picture stored in several orientations, so all must come out alike.
  const full = (await storedJpegs(page, 6)).filter(({ isFull }) => isFull);
  const landscapes = full.filter(({ width, height }) => width > height);
  expect(landscapes).toHaveLength(jpegs(/^Landscape/).length);
  for (const [one, ...others] of [
    landscapes,
    full.filter(({ width, height }) => width < height),
  ]) {
    for (const other of others) {
      const differences = one.reds.map((red, at) =>
        Math.abs(red - other.reds[at])
      );
      expect(Math.max(...differences)).toBeLessThan(25);
    }
  }

  const rest = jpegs(/^(?!Landscape|Portrait).*\.jpg$/);
  await add(page, rest, turned.length + rest.length);
  for (const { width, height, isJpeg, hasMetadata } of await storedJpegs(
    page
  )) {
    expect({ isJpeg, hasMetadata }).toEqual({
      isJpeg: true,
      hasMetadata: false,
    });
    expect(width * height).toBeLessThanOrEqual(4_000_000);
  }
});
