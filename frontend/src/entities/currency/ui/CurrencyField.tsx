import { matcherFor, searchableText } from '@camper/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import { partID } from '@/shared/ui/choice';
import { ChoiceSheet } from '@/shared/ui/ChoiceSheet';
import { PressField, type PressFieldProps } from '@/shared/ui/PressField';

import { recentCurrencies, rememberCurrency } from '../model/recentCurrencies';

export interface CurrencyFieldProps extends Pick<
  PressFieldProps,
  'value' | 'error' | 'className' | 'testID' | 'ref'
> {
  onChange: (code: string) => void;
}

/** Every ISO 4217 currency, searchable by code and name, with recent ones first. */
export function CurrencyField({ onChange, ...field }: CurrencyFieldProps) {
  const { t } = useTranslation('accommodationEditor');
  const format = useFormat();
  const recent = recentCurrencies.useValue();
  const [open, setOpen] = useState(false);
  const codes = open
    ? new Set([
        field.value,
        ...recent,
        format.defaultCurrency,
        ...format.currencies().map(({ code }) => code),
      ])
    : [];
  return (
    <>
      <PressField
        {...field}
        label={t('currency')}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('currency')}
        options={[...codes].filter(Boolean).map((code) => ({
          value: code,
          label: code,
          subtitle: format.currencyName(code),
        }))}
        filter={({ label, subtitle }, query) =>
          matcherFor(query)(searchableText(label, subtitle))
        }
        value={field.value}
        onChange={(code) => {
          rememberCurrency(code);
          onChange(code);
        }}
        testID={partID(field.testID, 'option')}
      />
    </>
  );
}
