import { byCheckIn } from '@camper/domain/accommodations';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { kindIcons } from '@/entities/accommodation';
import { FormSwitch, useField } from '@/shared/form';
import { useFormat } from '@/shared/i18n';
import { ChoiceField } from '@/shared/ui/ChoiceField';

import {
  type ExpenseContext,
  type ExpenseForm,
  type ExpenseValues,
  linkedAccommodation,
  openBalance,
  proposedPayment,
} from '../model/expenseForm';

interface PaymentFieldsProps {
  form: ExpenseForm['form'];
  context: ExpenseContext;
  isNew: boolean;
}

export function PaymentFields({ form, context, isNew }: PaymentFieldsProps) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const { control } = form;
  const link = useField<ExpenseValues, string>({
    control,
    name: 'accommodationId',
  });
  const currency = useWatch({ control, name: 'currency' });
  const linked = linkedAccommodation(context, link.value);
  const open = linked && openBalance(context, linked);
  const options = useMemo(
    () =>
      [...context.accommodations]
        .sort(byCheckIn)
        .map(({ id, name, kind, checkIn, checkOut }) => ({
          value: id,
          label: name,
          subtitle: format.dayRange(checkIn, checkOut),
          icon: kindIcons[kind],
        })),
    [context.accommodations, format]
  );

  function choose(id: string) {
    link.onChange(id);
    const chosen = linkedAccommodation(context, id);
    if (!chosen) return;
    const proposal = proposedPayment(context, chosen);
    form.setValue('category', proposal.category);
    // A typed amount stays; one that was only proposed for the last choice gives way.
    const amount = form.getValues('amount');
    const wasProposed =
      linked && amount === proposedPayment(context, linked).amount;
    if (amount && !(wasProposed && isNew)) return;
    form.setValue('currency', proposal.currency);
    form.setValue('amount', proposal.amount, {
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <>
      <ChoiceField
        label={t('editor.accommodation')}
        noneLabel={t('editor.noAccommodation')}
        hint={
          open
            ? t('editor.openBefore', {
                amount: format.money(open, linked.currency),
              })
            : undefined
        }
        options={options}
        value={linked?.id ?? ''}
        onChange={choose}
        testID="expense-editor-accommodation"
      />
      {linked && linked.currency !== currency && (
        <FormSwitch
          control={control}
          name="settlesBill"
          label={t('editor.settles')}
          hint={t('editor.settlesHint', { currency: linked.currency })}
          testID="expense-editor-settles"
        />
      )}
    </>
  );
}
