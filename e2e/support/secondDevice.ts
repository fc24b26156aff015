import type { Page } from '@playwright/test';

import { PHONE } from './browser.ts';
import { expect, shown, test as base } from './test.ts';

/** Adds `other`: a page in a browser context of its own, on the same server. */
export const test = base.extend<{ other: Page }>({
  other: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({ ...PHONE, baseURL });
    const page = await context.newPage();
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

/** Shares the seeded trip, and leaves the member on it. Returns the code. */
export async function shareTrip(owner: Page, member: Page): Promise<string> {
  await owner.goto('/trip/trip');
  await shown(owner, 'trip-detail-menu').click();
  await shown(owner, 'trip-detail-share').click();
  await shown(owner, 'share-create').click();
  const code = await shown(owner, 'share-code').innerText();

  await member.goto('/join');
  await shown(member, 'join-code').fill(code.toLowerCase());
  await shown(member, 'join-submit').click();
  await expect(shown(member, 'trip-detail')).toBeVisible({ timeout: 45_000 });
  return code;
}

/** Has the app sync as it does on coming back to the foreground, and waits for a pull that holds `text`. */
export async function receive(page: Page, text: string): Promise<void> {
  let hasArrived = false;
  page.on('response', async (response) => {
    if (!response.url().includes('/sync?')) return;
    hasArrived ||= (await response.text().catch(() => '')).includes(text);
  });
  await expect(async () => {
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange'))
    );
    expect(hasArrived).toBe(true);
  }).toPass({ timeout: 45_000 });
}
