import { summarisedNights } from '../accommodations/index.ts';
import { totalsByCurrency } from '../money/index.ts';
import type { TripSummary } from '../trips/index.ts';

/** A year across trips, from their summaries alone. */
export function yearTotals(summaries: readonly TripSummary[], year: number) {
  const amounts = summaries.flatMap(({ spendByYear }) =>
    Object.entries(spendByYear[year] ?? {}).map(([currency, amount]) => ({
      currency,
      amount,
    }))
  );
  return {
    km: summaries.reduce((sum, { kmByYear }) => sum + (kmByYear[year] ?? 0), 0),
    nights: summarisedNights(
      summaries.map(({ accommodations }) => accommodations),
      year
    ),
    spend: totalsByCurrency(amounts),
  };
}
