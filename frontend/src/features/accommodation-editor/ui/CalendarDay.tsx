import type { Dated } from '@camper/domain/accommodations';
import type { Day } from '@camper/domain/days';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { idOf, useEditorText } from './parts';

interface CalendarDayProps {
  day: Day;
  range: Dated;
  isInMonth: boolean;
  isToday: boolean;
  /** The other accommodation that has this day's night. */
  takenBy?: string;
  onPress: (day: Day) => void;
}

export function CalendarDay({
  day,
  range: { checkIn, checkOut },
  isInMonth,
  isToday,
  takenBy,
  onPress,
}: CalendarDayProps) {
  const t = useEditorText();
  const format = useFormat();
  const isEnd = day === checkIn || day === checkOut;
  const isBetween = checkIn < day && day < checkOut;
  const label = [
    format.day(day, { weekday: true, long: true }),
    day === checkIn && t('accommodation:checkIn'),
    day === checkOut && t('accommodation:checkOut'),
    takenBy && t('dates.takenBy', { name: takenBy }),
  ];
  const plainTone = isInMonth ? 'main' : 'secondary';
  const ring = isToday ? 'border-field' : 'border-transparent';
  const half = (isFilled: boolean) => (
    <View className={`flex-1 ${isFilled ? 'bg-selected' : 'bg-transparent'}`} />
  );
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(day)}
      testID={idOf(`day-${day}`)}
      className="h-11 flex-1 items-center justify-center"
    >
      <View className="absolute inset-x-0 inset-y-0.5 flex-row">
        {half(checkIn < day && day <= checkOut)}
        {half(checkIn <= day && day < checkOut)}
      </View>
      <View
        className={`h-10 w-10 items-center justify-center rounded-full border ${isEnd ? 'border-action bg-action' : ring}`}
      >
        <Text
          bold={isEnd || isBetween}
          tone={isEnd ? 'onAction' : isBetween ? 'selected' : plainTone}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(8))}
        </Text>
        {takenBy !== undefined && (
          <View
            className={`absolute bottom-0.5 h-1.5 w-1.5 rounded-full ${isEnd ? 'bg-on-action' : 'bg-on-good'}`}
          />
        )}
      </View>
    </Touchable>
  );
}
