import { TripExpenses } from '@/features/trip-expenses';
import { mayChange, useTripRecords } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';
import { StateView } from '@/shared/ui/StateView';

import type { SectionProps } from './sectionProps';

export function ExpensesSection({ listing, header }: SectionProps) {
  const { id: tripId, access } = listing;
  const { navigate } = useAppNavigation();
  const accommodations = useTripRecords('accommodation', tripId);
  const expenses = useTripRecords('expense', tripId);
  const help = useHelp('track-expenses');
  if (!accommodations || !expenses) return <StateView kind="loading" />;

  const edit = (expenseId?: string) =>
    navigate('ExpenseEditor', { tripId, ...(expenseId && { expenseId }) });

  return (
    <TripExpenses
      header={header}
      expenses={expenses}
      accommodations={accommodations}
      help={help}
      onEdit={mayChange(access, 'expense') ? edit : undefined}
    />
  );
}
