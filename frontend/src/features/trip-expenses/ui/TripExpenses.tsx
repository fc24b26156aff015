import { byDate, totalStillToPay } from '@camper/domain/accommodations';
import { spendByCurrency } from '@camper/domain/expenses';
import type { Accommodation, Expense } from '@camper/domain/records';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExpenseRow } from '@/entities/expense';
import { useFormat } from '@/shared/i18n';
import type { Action } from '@/shared/ui/action';
import { LongList } from '@/shared/ui/LongList';
import { Notice } from '@/shared/ui/Notice';
import { StateView } from '@/shared/ui/StateView';

import { SpendOverview } from './SpendOverview';

interface TripExpensesProps {
  header: ReactElement;
  expenses: readonly Expense[];
  accommodations: readonly Accommodation[];
  help: Action;
  /** Without an id, a new expense. Absent in a trip that is read-only. */
  onEdit?: (expenseId?: string) => void;
}

export function TripExpenses({
  header,
  expenses,
  accommodations,
  help,
  onEdit,
}: TripExpensesProps) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const { latestFirst, spend, names, open } = useMemo(
    () => ({
      latestFirst: [...expenses].sort((a, b) => byDate(b, a)),
      spend: spendByCurrency(expenses),
      names: new Map(accommodations.map(({ id, name }) => [id, name])),
      open: totalStillToPay(accommodations, expenses),
    }),
    [expenses, accommodations]
  );
  const amount = format.totals(open);

  return (
    <LongList
      underFab={Boolean(onEdit)}
      data={latestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ExpenseRow
          expense={item}
          accommodationName={names.get(item.accommodationId ?? '')}
          onPress={onEdit && (() => onEdit(item.id))}
          testID="trip-expenses-row"
        />
      )}
      ListHeaderComponent={
        <View>
          {header}
          <View className="gap-2 pb-2">
            {spend.map((each) => (
              <SpendOverview key={each.currency} spend={each} />
            ))}
            {amount ? (
              <Notice
                message={t('notIncluded', { amount })}
                testID="trip-expenses-still-to-pay"
              />
            ) : null}
          </View>
        </View>
      }
      ListEmptyComponent={
        <StateView
          icon="cash"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={onEdit && { label: t('add'), onPress: () => onEdit() }}
          secondAction={help}
          testID="trip-expenses-empty"
        />
      }
      testID="trip-expenses"
    />
  );
}
