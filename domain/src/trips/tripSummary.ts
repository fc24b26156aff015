import { summariseAccommodations } from '../accommodations/index.ts';
import { yearOf } from '../days/index.ts';
import { type Totals, totalsByCurrency } from '../money/index.ts';
import type { Accommodation, Expense, Stage, Track } from '../records/index.ts';
import { unlinkedTracks } from '../stages/index.ts';

export interface TripContent {
  accommodations: readonly Accommodation[];
  expenses: readonly Expense[];
  stages: readonly Stage[];
  tracks: readonly Track[];
}

/** What lists and the dashboard need of a trip, so that they load none of its records. */
export interface TripSummary {
  distanceKm: number;
  kmByYear: Record<number, number>;
  spendByYear: Record<number, Totals>;
  accommodationCount: number;
  accommodations: ReturnType<typeof summariseAccommodations>;
  isRecording: boolean;
}

const toMetres = (km: number) => Math.round(km * 1000) / 1000;

/** A track that a stage links counts through the stage, never twice. */
function legsOf(
  { stages, tracks }: TripContent,
  tripStart: string | undefined
) {
  return [
    ...stages,
    ...unlinkedTracks(tracks, stages).map(
      ({ startedAt, updatedAt, distanceKm }) => ({
        date: startedAt ?? tripStart ?? updatedAt,
        distanceKm,
      })
    ),
  ];
}

function byYear<T extends { date: string }, V>(
  dated: readonly T[],
  total: (ofYear: T[]) => V
): Record<number, V> {
  const years: Record<number, T[]> = {};
  for (const item of dated) (years[yearOf(item.date)] ??= []).push(item);
  return Object.fromEntries(
    Object.entries(years).map(([year, items]) => [year, total(items)])
  );
}

const totalKm = (legs: { distanceKm: number }[]) =>
  toMetres(legs.reduce((sum, leg) => sum + leg.distanceKm, 0));

export function summariseTrip(
  content: TripContent,
  tripStart?: string
): TripSummary {
  const { accommodations, expenses, tracks } = content;
  const legs = legsOf(content, tripStart);
  return {
    distanceKm: totalKm(legs),
    kmByYear: byYear(legs, totalKm),
    spendByYear: byYear(expenses, totalsByCurrency),
    accommodationCount: accommodations.length,
    accommodations: summariseAccommodations(accommodations, expenses),
    isRecording: tracks.some(({ state }) => state !== 'saved'),
  };
}
