import { expenseCategories } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencyField } from '@/entities/currency';
import { categoryIcons } from '@/entities/expense';
import {
  EditorFrame,
  FormChips,
  FormDay,
  FormText,
  useField,
} from '@/shared/form';
import { FieldFrame } from '@/shared/ui/FieldFrame';

import {
  type ExpenseContext,
  type ExpenseForm,
  type ExpenseValues,
} from '../model/expenseForm';
import { PaymentFields } from './PaymentFields';

interface ExpenseEditorScreenProps {
  editor: ExpenseForm;
  context: ExpenseContext;
  /** Absent for a new expense. */
  onDelete?: () => void;
}

export function ExpenseEditorScreen({
  editor,
  context,
  onDelete,
}: ExpenseEditorScreenProps) {
  const { t } = useTranslation('expenses');
  const { form } = editor;
  const { control } = form;
  const currency = useField<ExpenseValues, string>({
    control,
    name: 'currency',
  });
  const isNew = !onDelete;

  return (
    <EditorFrame
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      editor={editor}
      deletion={
        onDelete && {
          label: t('editor.delete'),
          question: t('editor.deleteTitle'),
          consequence: t('editor.deleteMessage'),
          onConfirm: onDelete,
        }
      }
      testID="expense-editor"
    >
      <View className="flex-row items-start gap-2">
        <FormText
          control={control}
          name="amount"
          label={t('editor.amount')}
          inputMode="decimal"
          selectTextOnFocus
          className="flex-[3]"
          testID="expense-editor-amount"
        />
        <CurrencyField
          {...currency}
          className="flex-[2]"
          testID="expense-editor-currency"
        />
      </View>
      <FieldFrame label={t('editor.category')}>
        <FormChips
          control={control}
          name="category"
          label={t('editor.category')}
          options={expenseCategories.map((value) => ({
            value,
            label: t(`category.${value}`),
            icon: categoryIcons[value],
          }))}
          testID="expense-editor-category"
        />
      </FieldFrame>
      <FormDay
        control={control}
        name="date"
        label={t('editor.date')}
        testID="expense-editor-date"
      />
      {context.accommodations.length > 0 && (
        <PaymentFields form={form} context={context} isNew={isNew} />
      )}
      <FormText
        control={control}
        name="note"
        label={t('editor.note')}
        multiline
        testID="expense-editor-note"
      />
    </EditorFrame>
  );
}
