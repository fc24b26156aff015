import fc from 'fast-check';
import ICAL from 'ical.js';

import { accommodationSchema, type Accommodation } from '../records/index.ts';
import { writeCalendar } from './index.ts';

const fjord = accommodationSchema.parse({
  id: 'a1',
  tripId: 't1',
  updatedAt: '2026-05-01T10:00:00.000Z',
  kind: 'campsite',
  name: 'Fjord Camp',
  checkIn: '2026-12-30',
  checkOut: '2027-01-02',
  currency: 'NOK',
});

const write = (...changes: Partial<Accommodation>[]) =>
  writeCalendar(
    changes.map((change) => ({ ...fjord, ...change })),
    ({ bookingRef, notes }) => [bookingRef && `Ref: ${bookingRef}`, notes]
  );

const eventsIn = (text: string) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));

test('an accommodation is an all-day event from arrival through departure', () => {
  const [event] = eventsIn(
    write({ bookingRef: '007', lat: 62.472, lon: -6.1, notes: 'Quiet' })
  );
  expect(event.startDate.toString()).toBe('2026-12-30');
  expect(event.endDate.toString()).toBe('2027-01-03');
  expect(event.description).toBe('Ref: 007\nQuiet');
  expect(event.component.getFirstPropertyValue('geo')).toEqual([62.472, -6.1]);
});

test('an edit keeps the id and raises the sequence', () => {
  const [before, after, other] = eventsIn(
    write(
      {},
      { bookingStatus: 'cancelled', updatedAt: '2026-05-02T10:00:00+02:00' },
      { id: 'a2' }
    )
  );
  expect(after.uid).toBe(before.uid);
  expect(other.uid).not.toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect(after.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

test.each(['<b>A & B</b> {{count}}', '=1+1', 'a;b,c\\n\nEND:VEVENT'])(
  'the name %j stays the same text',
  (name) => {
    expect(eventsIn(write({ name })).map((e) => e.summary)).toEqual([name]);
  }
);

test('only a web address becomes the link', () => {
  const text = write({
    bookingLink: 'javascript:alert(1)',
    website: 'https://fjord.example/a',
  });
  expect(eventsIn(text)[0].component.getFirstPropertyValue('url')).toBe(
    'https://fjord.example/a'
  );
});

test('any text is read back, from lines of at most 75 bytes', () => {
  const anyText = fc.string({ unit: 'grapheme', minLength: 1, size: 'large' });
  fc.assert(
    fc.property(anyText, (notes) => {
      const text = write({ notes });
      expect(eventsIn(text)[0].description).toBe(notes);
      for (const line of text.split('\r\n'))
        expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    }),
    { seed: 1, numRuns: 50 }
  );
});
