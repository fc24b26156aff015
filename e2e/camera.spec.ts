import { launchOptions } from './support/browser.ts';
import { expect, shown, test } from './support/test.ts';

test.use({
  hasTouch: true,
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
});

test('a photo is taken with the camera, and two fingers zoom into it', async ({
  page,
}) => {
  const photos = (part: string) =>
    shown(page, `accommodation-editor-photos-${part}`);
  await page.goto('/edit-accommodation');
  await photos('add').click();
  await photos('camera').click();
  await shown(page, 'camera-shutter').click();
  await photos('photo').click();
  await photos('view').click();
  const photo = shown(page, 'photo-viewer-photo');
  await expect(photo.locator('img')).toBeVisible();

  const input = await page.context().newCDPSession(page);
  for (let spread = 25; spread <= 150; spread += 5) {
    await input.send('Input.dispatchTouchEvent', {
      type: spread === 25 ? 'touchStart' : 'touchMove',
      touchPoints: [195 - spread, 195 + spread].map((x, id) => ({
        id,
        x,
        y: 400,
      })),
    });
  }
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(shown(page, 'photo-viewer-zoom')).toHaveAccessibleName(
    'Zoom out'
  );
  expect((await photo.boundingBox())!.width).toBeGreaterThan(600);
});
