import { nightsOf } from '@camper/domain/accommodations';
import { type Day, yearOf } from '@camper/domain/days';
import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';
import { Tile } from '@/shared/ui/Tile';

interface DateTilesProps {
  accommodation: Accommodation;
  today: Day;
}

export function DateTiles({ accommodation, today }: DateTilesProps) {
  const { t } = useTranslation(['accommodationDetail', 'accommodation']);
  const format = useFormat();
  const { checkIn, checkOut, checkInTime, checkOutTime } = accommodation;
  const nights = nightsOf(accommodation);
  const year = [checkIn, checkOut].some((day) => yearOf(day) !== yearOf(today));
  const ends = [
    {
      label: t('accommodation:checkIn'),
      day: checkIn,
      time: checkInTime && t('fromTime', { time: format.time(checkInTime) }),
      testID: 'accommodation-detail-check-in',
    },
    {
      label: t('accommodation:checkOut'),
      day: checkOut,
      time: checkOutTime && t('byTime', { time: format.time(checkOutTime) }),
      testID: 'accommodation-detail-check-out',
    },
  ];
  return (
    <View className="flex-row gap-2">
      {ends.map(({ label, day, time, testID }) => (
        <Tile key={testID} testID={testID} className="flex-1 gap-0.5">
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          <Text variant="detail" bold>
            {format.day(day, { weekday: true, year })}
          </Text>
          {time ? (
            <Text variant="small" tone="secondary">
              {time}
            </Text>
          ) : null}
        </Tile>
      ))}
      <Tile
        testID="accommodation-detail-nights"
        className="min-w-[22%] items-center justify-center"
      >
        <Text variant="title">{format.number(nights)}</Text>
        <Text variant="small" tone="secondary">
          {t('nightsUnit', { count: nights })}
        </Text>
      </Tile>
    </View>
  );
}
