import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const BROKEN_VALUE =
  /\{\{\w*|\$t\(|\bundefined\b|\bNaN\b|\[object|Invalid Date/;
/** A whole name or text such as `checkIn`, `search.count` or `help:search.count`, but not the unit `kWh`. */
const KEY = /(?<=: |")(?:\w+:)?[a-z]{2,}(?:[A-Z]\w+|(?:\.[a-z]\w{3,})+)(?="|$)/;

/** What a screen reader would say, where that is a key or a value that went wrong. */
export async function rawKeys(page: Page): Promise<string[]> {
  const spoken = await page.locator('body').ariaSnapshot();
  const raw = new RegExp(`${BROKEN_VALUE.source}|${KEY.source}`, 'gm');
  return (spoken.match(raw) ?? []).map((text) => `raw key: ${text}`);
}

export async function axeFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const brief = (html: string) =>
    html.replace(/ (class|style)=".*?"/g, '').slice(0, 160);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe ${id}: ${brief(html)}`)
    );
}
