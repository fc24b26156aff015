import { daysBetween, yearOf, type Day } from '../days/index.ts';
import type { Trip } from '../records/index.ts';
import { foldForSearch } from '../text/index.ts';
import type { Entry } from './readEntry.ts';
import { remembered } from './words/index.ts';

export type KnownTrip = Pick<Trip, 'id' | 'title' | 'startDate' | 'endDate'>;
export type NewTrip = Required<KnownTrip>;

export interface TripSources {
  /** Those that the user may read and edit now. A locked trip must not be among them. */
  trips: readonly KnownTrip[];
  newId: () => string;
  /** Names the trip for a year's rows that belong to no other. */
  titleForYear: (year: number) => string;
}

/** After so long at home, the same title is another journey. */
const LONGEST_BREAK = 180;

function daysOutside({ startDate, endDate = startDate }: KnownTrip, day: Day) {
  if (!startDate || !endDate) return Number.MAX_SAFE_INTEGER;
  return Math.max(0, daysBetween(day, startDate), daysBetween(endDate, day));
}

/** Finds or starts the trip of each entry, which must come in the order of arrival. */
export function tripFinder({ trips, newId, titleForYear }: TripSources) {
  const keyOf = remembered((title) =>
    foldForSearch(title).replace(/\s+/g, ' ')
  );
  const yearTitle = remembered((year) => titleForYear(Number(year)));
  const known = new Map<string, KnownTrip[]>();
  for (const trip of trips) {
    const key = keyOf(trip.title);
    known.set(key, [...(known.get(key) ?? []), trip]);
  }
  const latest = new Map<string, NewTrip>();
  const created: NewTrip[] = [];

  function tripFor({ tripTitle, fields }: Entry): KnownTrip {
    const { checkIn, checkOut } = fields;
    const running = tripTitle
      ? undefined
      : trips.find(
          ({ startDate, endDate }) =>
            startDate && endDate && startDate <= checkIn && checkIn <= endDate
        );
    if (running) return running;

    const title = tripTitle ?? yearTitle(String(yearOf(checkIn)));
    const key = keyOf(title);
    const namesake = known
      .get(key)
      ?.reduce((a, b) =>
        daysOutside(b, checkIn) < daysOutside(a, checkIn) ? b : a
      );
    if (namesake) return namesake;

    const open = latest.get(key);
    if (open && (!tripTitle || daysOutside(open, checkIn) <= LONGEST_BREAK)) {
      if (checkOut > open.endDate) open.endDate = checkOut;
      return open;
    }
    const trip = { id: newId(), title, startDate: checkIn, endDate: checkOut };
    latest.set(key, trip);
    created.push(trip);
    return trip;
  }
  return { tripFor, created };
}

const LONGEST_GAP = 3;

/** People write a trip's title once, or merge its cells; the rows that follow on belong to it. */
export function carryTitlesDown(entries: readonly Entry[]): Entry[] {
  let above: Entry | undefined;
  return entries.map((entry) => {
    const followsOn =
      !entry.tripTitle &&
      above?.tripTitle &&
      entry.fields.checkIn >= above.fields.checkIn &&
      daysBetween(above.fields.checkOut, entry.fields.checkIn) <= LONGEST_GAP;
    above = followsOn ? { ...entry, tripTitle: above?.tripTitle } : entry;
    return above;
  });
}
