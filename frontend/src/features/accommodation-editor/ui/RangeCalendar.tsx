import type { Dated } from '@camper/domain/accommodations';
import { addDays, type Day } from '@camper/domain/days';
import type { Accommodation } from '@camper/domain/records';
import { useState } from 'react';
import { View } from 'react-native';

import { useToday } from '@/shared/device/useToday';
import { useFormat } from '@/shared/i18n';
import { IconButton } from '@/shared/ui/IconButton';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';

import {
  afterTap,
  firstOfMonth,
  overlapping,
  type RangeEnd,
  weeksOf,
} from '../model/calendar';
import { CalendarDay } from './CalendarDay';
import { idOf, useEditorText } from './parts';

const steps = {
  previousYear: { months: -12, icon: 'chevron-double-left' },
  previousMonth: { months: -1, icon: 'chevron-left' },
  nextMonth: { months: 1, icon: 'chevron-right' },
  nextYear: { months: 12, icon: 'chevron-double-right' },
} as const;
const backwards = ['previousYear', 'previousMonth'] as const;
const forwards = ['nextMonth', 'nextYear'] as const;

interface RangeCalendarProps {
  range: Dated;
  onChange: (range: Dated) => void;
  others: readonly Accommodation[];
}

export function RangeCalendar({ range, onChange, others }: RangeCalendarProps) {
  const t = useEditorText();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(range.checkIn));
  const [choosing, setChoosing] = useState<RangeEnd>('checkIn');

  const weeks = weeksOf(month, format.firstWeekday);
  const inView = overlapping(
    { checkIn: weeks[0][0], checkOut: addDays(weeks[5][6], 1) },
    others
  );
  const takenBy = (day: Day) =>
    inView.find(({ checkIn, checkOut }) => checkIn <= day && day < checkOut)
      ?.name;

  function tap(day: Day) {
    const next = afterTap(range, choosing, day);
    setChoosing(next.choosing);
    onChange(next.range);
  }

  const stepButton = (name: keyof typeof steps) => (
    <IconButton
      key={name}
      icon={steps[name].icon}
      label={t(`dates.${name}`)}
      onPress={() => setMonth(firstOfMonth(month, steps[name].months))}
      testID={idOf(name)}
    />
  );

  return (
    <>
      <SegmentedControl
        label={t('dates.choosing')}
        options={(['checkIn', 'checkOut'] as const).map((value) => ({
          value,
          label: t(`accommodation:${value}`),
        }))}
        value={choosing}
        onChange={setChoosing}
        testID={idOf('choosing')}
      />
      {/* Seven thumb-sized days need the page margins too on a small phone. */}
      <View className="-mx-3">
        <View className="flex-row items-center">
          {backwards.map(stepButton)}
          <Text
            bold
            aria-live="polite"
            className="flex-1 text-center"
            testID={idOf('month')}
          >
            {format.month(month)}
          </Text>
          {forwards.map(stepButton)}
        </View>
        <View aria-hidden className="flex-row py-1" testID={idOf('weekdays')}>
          {format.weekdayNames().map((name) => (
            <Text
              key={name}
              variant="small"
              tone="secondary"
              numberOfLines={1}
              className="flex-1 text-center"
            >
              {name}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((day) => (
              <CalendarDay
                key={day}
                day={day}
                range={range}
                isInMonth={firstOfMonth(day) === month}
                isToday={day === today}
                takenBy={takenBy(day)}
                onPress={tap}
              />
            ))}
          </View>
        ))}
      </View>
      {others.length > 0 && (
        <View className="flex-row items-center gap-2">
          <View className="h-1.5 w-1.5 rounded-full bg-on-good" />
          <Text variant="note" tone="secondary" className="flex-1">
            {t('dates.legend')}
          </Text>
        </View>
      )}
    </>
  );
}
