import { byCheckIn, tonightsAccommodation } from '../accommodations/index.ts';
import type { Day } from '../days/index.ts';
import type { Accommodation } from '../records/index.ts';

export type ListItem =
  | { type: 'tonight' | 'row'; key: string; accommodation: Accommodation }
  | { type: 'month'; key: string; month: string };

export function latestFirst(
  accommodations: readonly Accommodation[]
): Accommodation[] {
  return [...accommodations].sort((a, b) => byCheckIn(b, a));
}

/** Tonight's accommodation on top, and the rest in their order under their months. */
export function listItems(
  sorted: readonly Accommodation[],
  today: Day
): ListItem[] {
  const tonight = tonightsAccommodation(sorted, today);
  const items: ListItem[] = tonight
    ? [{ type: 'tonight', key: tonight.id, accommodation: tonight }]
    : [];
  let month = '-';
  for (const accommodation of sorted) {
    if (accommodation === tonight) continue;
    if (!accommodation.checkIn.startsWith(month)) {
      month = accommodation.checkIn.slice(0, 7);
      items.push({ type: 'month', key: month, month });
    }
    items.push({ type: 'row', key: accommodation.id, accommodation });
  }
  return items;
}
