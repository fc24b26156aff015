import { addDays, type Day } from '../days/index.ts';
import type { Accommodation, BookingStatus } from '../records/index.ts';
import { escapeText, foldLine } from './contentLines.ts';

/** The event's notes in the user's language, one line each. Empty ones are left out. */
export type DescribeAccommodation = (
  accommodation: Accommodation
) => (string | false | undefined)[];

const eventStatuses: Record<BookingStatus, string> = {
  none: 'CONFIRMED',
  requested: 'TENTATIVE',
  confirmed: 'CONFIRMED',
  cancelled: 'CANCELLED',
};

// Seconds from here fit the 32 bits of a SEQUENCE until 2088.
const SEQUENCE_EPOCH = Date.UTC(2020, 0, 1);

const dateValue = (day: Day) => day.replace(/-/g, '');

function eventLines(
  accommodation: Accommodation,
  describe: DescribeAccommodation
) {
  const { id, name, checkIn, checkOut, address, lat, lon } = accommodation;
  const updated = new Date(accommodation.updatedAt);
  const stamp = updated.toISOString().replace(/[-:]|\.\d+/g, '');
  const sequence = Math.floor((updated.getTime() - SEQUENCE_EPOCH) / 1000);
  const description = describe(accommodation).filter(Boolean).join('\n');
  const position = lat !== undefined &&
    lon !== undefined && [lat.toFixed(6), lon.toFixed(6)];
  const location = address || (position && position.join(', '));
  const link = [accommodation.bookingLink, accommodation.website].find((url) =>
    /^https?:\/\/[!-~]+$/i.test(url ?? '')
  );
  return [
    'BEGIN:VEVENT',
    `UID:${id}@camper-logbook`,
    `DTSTAMP:${stamp}`,
    `LAST-MODIFIED:${stamp}`,
    // Calendars replace an event that they hold only when this has grown.
    `SEQUENCE:${Math.max(0, sequence)}`,
    `DTSTART;VALUE=DATE:${dateValue(checkIn)}`,
    // The end is exclusive, and the day of departure belongs to the event.
    `DTEND;VALUE=DATE:${dateValue(addDays(checkOut, 1))}`,
    `SUMMARY:${escapeText(name)}`,
    `STATUS:${eventStatuses[accommodation.bookingStatus]}`,
    'TRANSP:TRANSPARENT',
    description && `DESCRIPTION:${escapeText(description)}`,
    location && `LOCATION:${escapeText(location)}`,
    position && `GEO:${position.join(';')}`,
    link && `URL:${link}`,
    'END:VEVENT',
  ].filter((line): line is string => Boolean(line));
}

/** An iCalendar file of all-day events, which no time zone can shift. */
export function writeCalendar(
  accommodations: Accommodation[],
  describe: DescribeAccommodation
): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Camper Travel Logbook//EN',
    'CALSCALE:GREGORIAN',
    ...accommodations.flatMap((each) => eventLines(each, describe)),
    'END:VCALENDAR',
  ]
    .map((line) => `${foldLine(line)}\r\n`)
    .join('');
}
