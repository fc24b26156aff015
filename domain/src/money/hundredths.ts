/** Sums per ISO 4217 code, as decimals. Currencies are never added together. */
export type Totals = Record<string, number>;

export function toHundredths(amount: number): number {
  return Math.round(amount * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

export function hasAtMostTwoDecimals(amount: number): boolean {
  return fromHundredths(toHundredths(amount)) === amount;
}

export function totalsByCurrency(
  amounts: Iterable<{ amount: number; currency: string }>
): Totals {
  const totals: Totals = {};
  for (const { amount, currency } of amounts) {
    totals[currency] = fromHundredths(
      toHundredths(totals[currency] ?? 0) + toHundredths(amount)
    );
  }
  return totals;
}
