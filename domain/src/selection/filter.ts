import type {
  Accommodation,
  AccommodationKind,
  BookingStatus,
  Facility,
} from '../records/index.ts';
import { matcherFor, searchableText } from '../text/index.ts';

export interface AccommodationFilter {
  query: string;
  kind?: AccommodationKind;
  tripId?: string;
  bookingStatus?: BookingStatus;
  year?: number;
  minRating?: number;
  /** All of these must be known to be there. */
  facilities: readonly Facility[];
}

export const NO_FILTER: AccommodationFilter = { query: '', facilities: [] };

/** How many filters are set, the search aside. */
export function countFilters({
  query: _query,
  facilities,
  ...single
}: AccommodationFilter): number {
  return (
    facilities.length +
    Object.values(single).filter((value) => value !== undefined).length
  );
}

const searchTexts = new WeakMap<Accommodation, string>();

function searchTextOf(accommodation: Accommodation): string {
  let text = searchTexts.get(accommodation);
  if (text === undefined) {
    const { name, address, notes, bookingRef } = accommodation;
    text = searchableText(name, address, notes, bookingRef);
    searchTexts.set(accommodation, text);
  }
  return text;
}

/** Does ahead of time, and in slices, what the first keystroke of a search would have to. */
export function* prepareSearch(
  accommodations: readonly Accommodation[]
): Generator<number, void> {
  for (let index = 0; index < accommodations.length; index++) {
    searchTextOf(accommodations[index]);
    if (index % 100 === 99) yield index / accommodations.length;
  }
}

/** One that leaves on the morning of 1 January belongs to the old year alone. */
function liesInYear(
  { checkIn, checkOut }: Accommodation,
  first: string,
  last: string
) {
  return checkIn <= last && (checkIn >= first || checkOut > first);
}

export function filterAccommodations(
  accommodations: readonly Accommodation[],
  {
    query,
    kind,
    tripId,
    bookingStatus,
    year,
    minRating,
    facilities,
  }: AccommodationFilter
): Accommodation[] {
  const matches = query.trim() ? matcherFor(query) : undefined;
  const [first, last] = [`${year}-01-01`, `${year}-12-31`];
  return accommodations.filter(
    (each) =>
      (!kind || each.kind === kind) &&
      (!tripId || each.tripId === tripId) &&
      (!bookingStatus || each.bookingStatus === bookingStatus) &&
      (!year || liesInYear(each, first, last)) &&
      (!minRating || (each.rating ?? 0) >= minRating) &&
      (facilities.length === 0 ||
        facilities.every((facility) => each.facilities?.[facility])) &&
      (!matches || matches(searchTextOf(each)))
  );
}

/** The years that the filter can find something in, latest first. */
export function yearsOf(accommodations: readonly Accommodation[]): number[] {
  const years = new Set<number>();
  for (const { checkIn, checkOut } of accommodations) {
    let year = Number(checkIn.slice(0, 4));
    do years.add(year++);
    while (checkOut > `${year}-01-01` && year <= 9999);
  }
  return [...years].sort((a, b) => b - a);
}
