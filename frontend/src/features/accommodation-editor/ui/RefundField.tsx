import { View } from 'react-native';

import { useField } from '@/shared/form';
import { useFormat } from '@/shared/i18n';
import { Chip } from '@/shared/ui/Chip';
import { TextField } from '@/shared/ui/TextField';

import type { AccommodationValues } from '../model/values';
import { type FormProps, idOf, useEditorText } from './parts';

const answers = ['nothing', 'everything'] as const;

interface RefundFieldProps extends FormProps {
  currency: string;
  paid: number;
}

export function RefundField({ form, currency, paid }: RefundFieldProps) {
  const t = useEditorText();
  const format = useFormat();
  const money = (amount: number) => format.money(amount, currency);
  const {
    value = '',
    onChange,
    ...field
  } = useField<AccommodationValues, string | undefined>({
    control: form.control,
    name: `refunds.${currency}`,
    limitText: money,
  });
  const shortcuts = {
    nothing: '0',
    everything: format.amountText(paid, currency),
  };
  const testID = idOf(`refund-${currency}`);
  return (
    <View className="gap-1 rounded-card bg-tile p-3">
      <TextField
        {...field}
        label={t('refund.question', { amount: money(paid) })}
        hint={t('refund.hint')}
        value={value}
        onChangeText={onChange}
        inputMode="decimal"
        suffix={currency}
        testID={testID}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {answers.map((name) => (
          <Chip
            key={name}
            label={t(`refund.${name}`)}
            selected={value === shortcuts[name]}
            onPress={() => onChange(shortcuts[name])}
            testID={`${testID}-${name}`}
          />
        ))}
      </View>
    </View>
  );
}
