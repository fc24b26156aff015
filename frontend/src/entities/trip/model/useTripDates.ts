import { useTranslation } from 'react-i18next';

import type { OpenTrip } from '@/logbook';
import { useFormat } from '@/shared/i18n';

/** A trip's dates, and its distance once it has one. */
export function useTripDates({ trip, summary }: OpenTrip): string {
  const { t } = useTranslation('trips');
  const format = useFormat();

  function dates() {
    const { startDate, endDate } = trip;
    if (startDate && endDate) return format.dayRange(startDate, endDate);
    if (startDate) return t('from', { day: format.day(startDate) });
    return endDate ? t('until', { day: format.day(endDate) }) : t('noDates');
  }

  return summary.distanceKm > 0
    ? `${dates()} · ${format.distance(summary.distanceKm)}`
    : dates();
}
