import { useTranslation } from 'react-i18next';

import { useCalendarExport } from '@/entities/accommodation';
import { type OpenTrip, useTripRecords } from '@/logbook';
import type { MenuAction } from '@/shared/ui/ActionSheet';

export function useCalendarActions({ id, title }: OpenTrip): MenuAction[] {
  const { t } = useTranslation('accommodationDetail');
  const accommodations = useTripRecords('accommodation', id);
  const exportCalendar = useCalendarExport();
  if (!accommodations?.length) return [];
  return [
    {
      icon: 'calendar-export',
      label: t('trip.exportCalendar'),
      onPress: () => exportCalendar(title, accommodations),
      testID: 'trip-detail-export-calendar',
    },
  ];
}
