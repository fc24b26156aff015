import { totalsByCurrency } from '@camper/domain/money';
import type { Expense } from '@camper/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import { Confirmation } from '@/shared/ui/Confirmation';
import { Row } from '@/shared/ui/Row';

import type { PaymentsFate } from '../model/deletion';

interface DeleteRowProps {
  name: string;
  payments: readonly Expense[];
  onDelete: (fate: PaymentsFate) => void;
}

export function DeleteRow({ name, payments, onDelete }: DeleteRowProps) {
  const { t } = useTranslation(['accommodationDetail', 'common']);
  const format = useFormat();
  const [isAsking, setAsking] = useState(false);
  const count = payments.length;
  const amount = format.totals(totalsByCurrency(payments));

  const deleting = (label: string, fate: PaymentsFate) => ({
    label,
    danger: true,
    onPress() {
      setAsking(false);
      onDelete(fate);
    },
  });

  return (
    <>
      <Row
        icon="trash-can-outline"
        tone="danger"
        title={t('delete.action')}
        onPress={() => setAsking(true)}
        testID="accommodation-detail-delete"
      />
      <Confirmation
        open={isAsking}
        title={t('delete.title', { name })}
        message={
          count
            ? t('delete.withPayments', { count, amount })
            : t('delete.message')
        }
        actions={
          count
            ? [
                deleting(t('delete.keepPayments'), 'keep'),
                deleting(t('delete.withExpenses'), 'delete'),
              ]
            : [deleting(t('common:delete'), 'keep')]
        }
        onClose={() => setAsking(false)}
        testID="accommodation-detail-deletion"
      />
    </>
  );
}
