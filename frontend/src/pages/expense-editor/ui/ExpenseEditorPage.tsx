import { useTranslation } from 'react-i18next';

import {
  type ExpenseContext,
  ExpenseEditorScreen,
  expenseFormSchema,
  toExpenseFields,
  toExpenseValues,
} from '@/features/expense-editor';
import {
  put,
  remove,
  type Subject,
  useEditor,
  useSubject,
  useTripRecords,
} from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { useParams } from '@/shared/navigation/useAppNavigation';

export function ExpenseEditorPage() {
  const { tripId, expenseId } = useParams<'ExpenseEditor'>();
  const subject = useSubject('expense', { id: expenseId, tripId });
  const accommodations = useTripRecords('accommodation', tripId);
  const expenses = useTripRecords('expense', tripId);
  const today = useToday();
  if (typeof subject === 'string') return <AbsentPage state={subject} />;
  if (!accommodations || !expenses) return <AbsentPage state="loading" />;

  const context = {
    tripId,
    lastDay: subject.trip.endDate,
    accommodations,
    otherExpenses: expenses.filter(({ id }) => id !== expenseId),
    today,
  };
  return <ExpenseEditor subject={subject} context={context} />;
}

interface ExpenseEditorProps {
  subject: Subject<'expense'>;
  context: ExpenseContext;
}

function ExpenseEditor({ subject, context }: ExpenseEditorProps) {
  const { t } = useTranslation('expenses');
  const { accommodationId } = useParams<'ExpenseEditor'>();
  const { record } = subject;
  const editor = useEditor({
    subject,
    schema: expenseFormSchema,
    toValues: (current) =>
      toExpenseValues(context, current.record, accommodationId),
    titleOf: ({ category }) => t(`category.${category}`),
    toChanges: (output, { id, stored }) => [
      put('expense', { ...stored, ...toExpenseFields(context, output), id }),
    ],
  });

  return (
    <ExpenseEditorScreen
      editor={editor}
      context={context}
      onDelete={record && (() => editor.leaveWith([remove('expense', record)]))}
    />
  );
}
