import { type Day, daysBetween } from '@camper/domain/days';
import { useTranslation } from 'react-i18next';

import type { OpenTrip } from '@/logbook';
import { Badge, type BadgeTone } from '@/shared/ui/Badge';

const tones = {
  planned: 'selected',
  active: 'good',
  finished: 'neutral',
} as const;

interface TripStatusBadgeProps {
  listing: OpenTrip;
  /** Given, the badge tells how far along or how far ahead the trip is. */
  today?: Day;
  tone?: BadgeTone;
}

export function TripStatusBadge({
  listing,
  today,
  tone,
}: TripStatusBadgeProps) {
  const { t } = useTranslation('trips');
  const { status, trip } = listing;

  function progress() {
    const { startDate, endDate } = trip;
    if (!today || !startDate || status === 'finished') return undefined;
    if (status === 'planned')
      return t('startsIn', { count: daysBetween(today, startDate) });
    if (!endDate || today < startDate || today > endDate) return undefined;
    return t('dayOf', {
      day: daysBetween(startDate, today) + 1,
      days: daysBetween(startDate, endDate) + 1,
    });
  }

  return (
    <Badge
      label={progress() ?? t(`status.${status}`)}
      tone={tone ?? tones[status]}
      className="self-start"
      testID="trip-status"
    />
  );
}
