import {
  mayNeedAttention,
  type OpenMatter,
  openMatters,
} from '@camper/domain/accommodations';
import { addDays, type Day } from '@camper/domain/days';

import { isOpenTrip, logbook } from '@/logbook';
import { currentFormat, i18n } from '@/shared/i18n';
import type { Reminder } from '@/shared/notifications';

import { REMINDER_TIME } from './setting';

function remindersOf({
  kind,
  day,
  accommodation,
  stillToPay,
}: OpenMatter): Reminder[] {
  if (kind === 'unconfirmed') return [];
  const format = currentFormat();
  const { id, tripId, name, currency } = accommodation;
  // The day is named, as "tomorrow" turns false while a notification lies unread.
  const sentence = i18n.t(`accommodationDetail:attention.${kind}.later`, {
    day: format.day(day, { weekday: true, year: false }),
  });
  return [
    {
      id: `${id}/${kind}/${day}`,
      title: name,
      body: stillToPay
        ? `${sentence} · ${format.money(stillToPay, currency)}`
        : sentence,
      at: new Date(`${addDays(day, -1)}T${REMINDER_TIME}:00`).getTime(),
      data: { tripId, accommodationId: id },
    },
  ];
}

/** A protected trip gives none, even while it is unlocked: a notification outlasts that. */
export async function wantedReminders(today: Day): Promise<Reminder[]> {
  const tripIds = logbook.read
    .trips(today)
    .filter(isOpenTrip)
    .filter(
      ({ trip, summary }) =>
        !trip.isProtected && mayNeedAttention(summary.accommodations, today)
    )
    .map(({ id }) => id);
  if (tripIds.length === 0) return [];
  const [accommodations, expenses] = await Promise.all([
    logbook.read.recordsOfTrips('accommodation', tripIds),
    logbook.read.recordsOfTrips('expense', tripIds),
  ]);
  return openMatters(accommodations, expenses)
    .filter(({ day }) => day >= today)
    .flatMap(remindersOf);
}
