import { writeCalendar } from '@camper/domain/calendar';
import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { shareFile } from '@/shared/files';
import { useFormat } from '@/shared/i18n';
import { showToast } from '@/shared/ui/toast';

import { useAccommodationText } from './useAccommodationText';

export function useCalendarExport() {
  const { t } = useTranslation(['accommodationDetail', 'accommodation']);
  const format = useFormat();
  const text = useAccommodationText();

  // Calendars are often shared, so gate codes and notes stay out.
  function describe(accommodation: Accommodation) {
    const { checkInTime, checkOutTime, bookingRef, phone } = accommodation;
    const cancelBy = accommodation.freeCancellationUntil;
    return [
      text.facts(accommodation, { withYear: true }),
      text.pitch(accommodation),
      checkInTime && t('calendar.checkIn', { time: format.time(checkInTime) }),
      checkOutTime &&
        t('calendar.checkOut', { time: format.time(checkOutTime) }),
      bookingRef && t('calendar.reference', { reference: bookingRef }),
      cancelBy && t('calendar.freeCancellation', { day: format.day(cancelBy) }),
      phone && t('calendar.phone', { phone }),
    ];
  }

  return (title: string, accommodations: readonly Accommodation[]) =>
    shareFile({
      title,
      format: 'ics',
      text: writeCalendar([...accommodations], describe),
    }).catch(() => showToast(t('exportFailed')));
}
