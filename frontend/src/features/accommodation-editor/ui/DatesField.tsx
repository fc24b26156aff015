import {
  isCancelled,
  isOutsideTrip,
  nightsOf,
} from '@camper/domain/accommodations';
import type { Accommodation, Trip } from '@camper/domain/records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useField } from '@/shared/form';
import { useFormat } from '@/shared/i18n';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { PressField } from '@/shared/ui/PressField';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { overlapping } from '../model/calendar';
import type { AccommodationValues } from '../model/values';
import { type FormProps, idOf, useEditorText } from './parts';
import { RangeCalendar } from './RangeCalendar';

interface DatesFieldProps extends FormProps {
  trip?: Trip;
  /** The trip's other accommodations. */
  others: readonly Accommodation[];
}

export function DatesField({
  form: { control },
  trip,
  others,
}: DatesFieldProps) {
  const t = useEditorText();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const first = useField<AccommodationValues, string>({
    control,
    name: 'checkIn',
  });
  const last = useField<AccommodationValues, string>({
    control,
    name: 'checkOut',
  });
  const bookingStatus = useWatch({ control, name: 'bookingStatus' });

  const range = { checkIn: first.value, checkOut: last.value, bookingStatus };
  const days = format.dayRange(range.checkIn, range.checkOut);
  const nights = t('accommodation:nights', { count: nightsOf(range) });
  const [clash] = isCancelled(range) ? [] : overlapping(range, others);
  const isOutside = trip && isOutsideTrip(range, trip);
  const outsideHint = isOutside ? t('dates.outsideTrip') : undefined;

  return (
    <>
      <PressField
        label={t('dates.label')}
        icon="calendar-blank-outline"
        value={days}
        spokenValue={`${days} ${nights}`}
        trailing={
          <Badge tone="selected" label={nights} testID={idOf('nights')} />
        }
        hint={clash ? t('dates.overlaps', { name: clash.name }) : outsideHint}
        error={first.error ?? last.error}
        onPress={() => setOpen(true)}
        testID={idOf('dates')}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('dates.label')}
        testID={idOf('calendar')}
        footer={
          <View className="flex-row items-center gap-4">
            <View aria-live="polite" className="flex-1">
              <Text variant="heading">{nights}</Text>
              <Text variant="small" tone="secondary">
                {days}
              </Text>
            </View>
            <Button
              label={t('common:done')}
              onPress={() => setOpen(false)}
              className="flex-1"
              testID={idOf('calendar-done')}
            />
          </View>
        }
      >
        <RangeCalendar
          range={range}
          others={others}
          onChange={({ checkIn, checkOut }) => {
            first.onChange(checkIn);
            last.onChange(checkOut);
          }}
        />
      </Sheet>
    </>
  );
}
