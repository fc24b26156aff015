import { receive, shareTrip, test } from './support/secondDevice.ts';
import { expect, records, seed, shown } from './support/test.ts';
const { aTrip, anAccommodation, anExpense } = records;
test('shots', async ({ page, other }) => {
  let n = 0;
  const shot = async (p, name) => {
    await p.waitForTimeout(700);
    await p.screenshot({
      path: `/tmp/sync-shots/${String(++n).padStart(2, '0')}-${name}.png`,
    });
  };
  await seed(page, [
    aTrip(),
    anAccommodation({ price: 20, lat: 60.38, lon: 5.32 }),
    anExpense(),
  ]);
  await seed(other, [], { language: process.env.L ?? 'de' });
  await other.setViewportSize({ width: 320, height: 640 });
  await other.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/trip/trip/share');
  await shot(page, 'unshared');
  await other.goto('/join');
  await shown(other, 'join-submit').click();
  await shot(other, 'join');
  await shareTrip(page, other);
  await expect(shown(page, 'share-member')).toHaveCount(2);
  await shot(page, 'shared');
  await other.goto('/trip/trip/share');
  await shot(other, 'member');
  await page.goto('/edit-accommodation/trip/accommodation');
  await shown(page, 'accommodation-editor-price').fill('35');
  await other.goto('/edit-accommodation/trip/accommodation');
  await shown(other, 'accommodation-editor-name').fill('Fjord Camp Nord');
  await Promise.all([
    receive(page, 'Nord'),
    shown(other, 'accommodation-editor-save').click(),
  ]);
  await shown(page, 'accommodation-editor-save').click();
  await page.context().setOffline(true);
  await shot(page, 'notice');
  await shown(page, 'shell-newer-version-action').click();
  await shot(page, 'versions');
  await page.context().setOffline(false);
  await page.goto('/settings');
  await shown(page, 'settings-sync-switch').click();
  await shot(page, 'settings');
  await shown(page, 'settings-sync').click();
  await shot(page, 'sync');
  await shown(page, 'device-sync-show-code').click();
  await shot(page, 'code');
  await other.goto('/settings/sync');
  await shown(other, 'device-sync-switch').click();
  await shot(other, 'sync');
  await shown(other, 'device-sync-server').scrollIntoViewIfNeeded();
  await shot(other, 'sync2');
  await shown(other, 'device-sync-server').click();
  await shot(other, 'server');
  await other.goto('/settings/sync');
  await shown(other, 'device-sync-enter-code').click();
  await shot(other, 'enter');
  await other.goto('/trip/trip/share');
  await shown(other, 'share-leave').click();
  await shot(other, 'leave');
  await shown(other, 'share-leave-question-confirm').click();
  await shot(other, 'copy');
});
