import { type Day, localDay } from '../days/index.ts';
import type { Place, Stage } from '../records/index.ts';
import { compareStages, compareText } from './stageOrder.ts';

export type TimelineEntry = { day: Day; startsDay: boolean } & (
  { entity: 'stage'; record: Stage } | { entity: 'place'; record: Place }
);

const byTime = (a: Place, b: Place) =>
  Date.parse(a.time) - Date.parse(b.time) || compareText(a.id, b.id);

/** Day by day: the stages in their order, then the places by their time. */
export function tripTimeline(
  stages: readonly Stage[],
  places: readonly Place[]
): TimelineEntry[] {
  const entries = [
    ...[...stages].sort(compareStages).map((record) => ({
      entity: 'stage' as const,
      record,
      day: record.date,
    })),
    ...[...places].sort(byTime).map((record) => ({
      entity: 'place' as const,
      record,
      day: localDay(new Date(record.time)),
    })),
  ].sort((a, b) => compareText(a.day, b.day));
  return entries.map((entry, index) => ({
    ...entry,
    startsDay: entry.day !== entries[index - 1]?.day,
  }));
}
