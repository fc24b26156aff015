import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { useColors, useScheme } from '@/shared/theme';

import { Button } from './Button';
import { partID } from './choice';
import {
  fromPickerDate,
  momentIcon,
  toPickerDate,
  type MomentFieldProps,
} from './moment';
import { PressField } from './PressField';
import { Sheet } from './Sheet';

/** What DayField and TimeField share: Android's dialog, or iOS's picker in a sheet. */
export function MomentField({
  mode,
  value,
  shown,
  onChange,
  clearable,
  startAt = '',
  ...field
}: MomentFieldProps) {
  const { t, i18n } = useTranslation();
  const accentColor = useColors().action;
  const { uses24Hours } = useFormat();
  const scheme = useScheme();
  const [draft, setDraft] = useState<Date | null>(null);

  const pick = (date: Date) => {
    setDraft(null);
    onChange(fromPickerDate(mode, date));
  };
  const open = () => {
    const start = toPickerDate(mode, value || startAt);
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: uses24Hours,
      onValueChange: (_event, date) => pick(date),
      positiveButton: { label: t('done'), textColor: accentColor },
      negativeButton: { label: t('cancel'), textColor: accentColor },
    });
  };

  return (
    <>
      <PressField
        {...field}
        value={shown}
        icon={momentIcon({ mode, value, clearable })}
        onPress={open}
        onClear={clearable ? () => onChange('') : undefined}
      />
      {draft && (
        <Sheet
          open
          title={field.label}
          onClose={() => setDraft(null)}
          testID={partID(field.testID, 'sheet')}
          footer={
            <Button
              label={t('done')}
              onPress={() => pick(draft)}
              testID={partID(field.testID, 'done')}
            />
          }
        >
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={draft}
              onValueChange={(_event, date) => setDraft(date)}
              locale={i18n.language}
              accentColor={accentColor}
              themeVariant={scheme}
              testID={partID(field.testID, 'picker')}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
