import { z } from 'zod';

import { currentFormat } from '@/shared/i18n';
import { definePreference } from '@/shared/storage/preferences';

const KEPT = 5;

export const recentCurrencies = definePreference(
  'recentCurrencies',
  z.array(z.string()),
  []
);

export function rememberCurrency(code: string): void {
  const others = recentCurrencies.get().filter((other) => other !== code);
  // Only the picker's order is at stake, which is not worth an error.
  recentCurrencies.set([code, ...others].slice(0, KEPT)).catch(() => {});
}

/** The currency last chosen, or else that of the phone's region. */
export function lastCurrency(): string {
  return recentCurrencies.get()[0] ?? currentFormat().defaultCurrency;
}
