import { test as base, expect, type Page } from '@playwright/test';

import { startAppServer } from './appServer.ts';

export { expect };
export { records, seed } from './seed.ts';

/** Screens under the top one stay in the page, hidden; this finds what the user sees. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const test = base.extend<
  object,
  { server: Awaited<ReturnType<typeof startAppServer>> }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startAppServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    page.on('console', (message) => {
      // An error that a screen's boundary catches reaches only the console.
      if (message.type() === 'error' && /^\w*Error: /.test(message.text()))
        errors.push(new Error(message.text()));
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});
