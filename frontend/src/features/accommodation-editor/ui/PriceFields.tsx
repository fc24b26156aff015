import { balanceOf, needsTotalPrice } from '@camper/domain/accommodations';
import { type Expense, priceBases } from '@camper/domain/records';
import { useWatch } from 'react-hook-form';

import { CurrencyField } from '@/entities/currency';
import { useToday } from '@/shared/device/useToday';
import { FormSwitch, useField } from '@/shared/form';
import { useFormat } from '@/shared/i18n';
import { Notice } from '@/shared/ui/Notice';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { TextField } from '@/shared/ui/TextField';

import { paymentDay } from '../model/changes';
import { usePriced } from '../model/usePriced';
import type { AccommodationValues, PriceMode } from '../model/values';
import { Input } from './Input';
import { HALF, Pair } from './Pair';
import { type FormProps, idOf, useEditorText } from './parts';

interface PriceFieldsProps extends FormProps {
  payments: readonly Expense[];
}

export function PriceFields({ form, payments }: PriceFieldsProps) {
  const t = useEditorText();
  const format = useFormat();
  const today = useToday();
  const { control } = form;
  const mode = useField<AccommodationValues, PriceMode>({
    control,
    name: 'priceMode',
  });
  const currency = useField<AccommodationValues, string>({
    control,
    name: 'currency',
  });
  const bookingStatus = useWatch({ control, name: 'bookingStatus' });
  const priced = usePriced(form);
  const paidOn = paymentDay(priced, today);
  const { state, stillToPay } = balanceOf(
    { ...priced, bookingStatus },
    payments
  );

  return (
    <>
      <Pair>
        {mode.value === 'free' ? (
          <TextField
            label={t('price.label')}
            value={t('accommodation:free')}
            readOnly
            className={HALF}
          />
        ) : (
          <Input
            form={form}
            name="price"
            label={t('price.label')}
            keyboard="decimal"
            className={HALF}
          />
        )}
        <CurrencyField
          {...currency}
          className={HALF}
          testID={idOf('currency')}
        />
      </Pair>
      <SegmentedControl<PriceMode>
        label={t('price.basis')}
        options={[
          ...priceBases.map((value) => ({
            value,
            label: t(`accommodation:priceBasis.${value}`),
          })),
          { value: 'free', label: t('accommodation:free') },
        ]}
        value={mode.value}
        onChange={mode.onChange}
        testID={idOf('basis')}
      />
      {needsTotalPrice(priced) && (
        <Notice
          tone="attention"
          message={t('accommodation:bill.useTotalPrice')}
          action={{
            label: t('price.useTotal'),
            onPress: () => mode.onChange('total'),
          }}
          testID={idOf('no-night')}
        />
      )}
      {stillToPay > 0 && (
        <FormSwitch
          control={control}
          name="markPaid"
          label={t('accommodation:paid')}
          hint={t('price.paidHint', {
            amount: format.money(stillToPay, priced.currency),
            day: format.day(paidOn, { year: paidOn !== today }),
          })}
          testID={idOf('paid')}
        />
      )}
      {state === 'paid' && (
        <Notice
          tone="good"
          message={t('price.paidInFull')}
          testID={idOf('paid-in-full')}
        />
      )}
    </>
  );
}
