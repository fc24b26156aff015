import { mailLink, webLink } from '../accommodations/index.ts';
import { isOnEarth, readCoordinates } from '../geo/index.ts';
import { readDecimal } from '../money/index.ts';
import {
  accommodationSchema,
  facilities,
  type Accommodation,
} from '../records/index.ts';
import {
  readCount,
  readKind,
  readRating,
  readStatus,
  readYesNo,
} from './cells/choices.ts';
import { readDate, readTime } from './cells/date.ts';
import { plainForm, readText } from './cells/text.ts';
import type { Column } from './columns.ts';
import type { DayReader } from './readDates.ts';
import type { Cells } from './row.ts';

export const textColumns = [
  'pitchNumber',
  'arrivalNotes',
  'osmId',
  'address',
  'phone',
  'email',
  'website',
  'bookingRef',
  'bookedThrough',
  'bookingLink',
] as const;

const links: Partial<Record<Column, (text: string) => string | undefined>> = {
  email: mailLink,
  website: webLink,
  bookingLink: webLink,
};

export interface DetailSources {
  readDay: DayReader;
  readCountry: (cell: string) => string | undefined;
  language?: string;
}

export interface Details {
  fields: Partial<Accommodation>;
  /** Cells that could not be read. They cost the row nothing: its notes keep them. */
  unread: Column[];
}

function readPosition({ lat, lon, coordinates }: Cells, language?: string) {
  const [north, east] = [lat, lon].map((cell = '') =>
    readDecimal(plainForm(cell), '.', { grouping: false })
  );
  if (north.ok && east.ok) {
    const position = { lat: north.value, lon: east.value };
    return isOnEarth(position) ? position : undefined;
  }
  const written = lat && lon ? `${lat} ${lon}` : readText(coordinates ?? '');
  const reading = readCoordinates(written, language);
  return reading.ok ? reading.value : undefined;
}

/** Everything but the name, the dates and the money. */
export function readDetails(
  cells: Cells,
  { readDay, readCountry, language }: DetailSources
): Details {
  const fields: Partial<Accommodation> = {};
  const unread: Column[] = [];
  const take = (
    column: Column & keyof Accommodation,
    read: (cell: string) => unknown
  ) => {
    if (!cells[column]) return;
    const value = read(cells[column]);
    const rule = accommodationSchema.shape[column];
    if (value !== undefined && rule.safeParse(value).success)
      Object.assign(fields, { [column]: value });
    else unread.push(column);
  };

  fields.checkInTime = readDate(cells.checkIn ?? '').time;
  fields.checkOutTime = readDate(cells.checkOut ?? '').time;
  for (const column of textColumns) {
    take(column, (cell) => {
      const text = readText(cell);
      const toLink = links[column];
      return !toLink || toLink(text) ? text : undefined;
    });
  }
  take('kind', readKind);
  take('bookingStatus', readStatus);
  take('checkInTime', readTime);
  take('checkOutTime', readTime);
  take('people', readCount);
  take('rating', readRating);
  take('country', readCountry);
  take('wouldReturn', readYesNo);
  take('depositReturned', readYesNo);
  take('freeCancellationUntil', readDay);
  take('balanceDueOn', readDay);

  for (const facility of facilities) {
    if (!cells[facility]) continue;
    const isThere = readYesNo(cells[facility]);
    if (isThere === undefined) unread.push(facility);
    else (fields.facilities ??= {})[facility] = isThere;
  }

  if (cells.lat ?? cells.lon ?? cells.coordinates) {
    const position = readPosition(cells, language);
    const given = ['coordinates', 'lat', 'lon'] as const;
    if (position) Object.assign(fields, position);
    else unread.push(...given.filter((column) => cells[column]));
  }
  return { fields, unread };
}
