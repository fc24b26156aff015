import type { Day } from '../days/index.ts';
import type { Accommodation, Expense } from '../records/index.ts';
import { openMatters } from './attention.ts';
import {
  countNights,
  mergeSpans,
  type NightSpan,
  spansAway,
} from './nights.ts';

/** What the dashboard knows of a trip without loading it. It never depends on today's date. */
export interface AccommodationSummary {
  /** One span for an unbroken trip. Spans, not counts, so that two trips' shared night counts once. */
  away: NightSpan[];
  /** The last day on which anything in the trip can need attention. */
  attentionUntil?: Day;
}

export function summariseAccommodations(
  accommodations: readonly Accommodation[],
  expenses: readonly Expense[]
): AccommodationSummary {
  const away = spansAway(accommodations);
  const attentionUntil = openMatters(accommodations, expenses)
    .map(({ until }) => until)
    .sort()
    .pop();
  return attentionUntil ? { away, attentionUntil } : { away };
}

export function summarisedNights(
  summaries: readonly AccommodationSummary[],
  year?: number
): number {
  return countNights(mergeSpans(summaries.flatMap(({ away }) => away)), year);
}

/** True on the morning of a check-out too. */
export function mayHoldTonight(
  { away }: AccommodationSummary,
  today: Day
): boolean {
  return away.some(([from, to]) => from <= today && today <= to);
}

export function mayNeedAttention(
  { attentionUntil }: AccommodationSummary,
  today: Day
): boolean {
  return attentionUntil !== undefined && attentionUntil >= today;
}
