import type { Expense } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { Row } from '@/shared/ui/Row';
import { Text } from '@/shared/ui/Text';

import { categoryIcons } from '../model/categoryIcons';

interface ExpenseRowProps {
  expense: Expense;
  accommodationName?: string;
  onPress?: () => void;
  testID?: string;
}

export function ExpenseRow({
  expense,
  accommodationName,
  ...row
}: ExpenseRowProps) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const { category, date, note, amount, currency } = expense;
  return (
    <Row
      {...row}
      leading={<IconTile icon={categoryIcons[category]} size={44} />}
      title={accommodationName ?? t(`category.${category}`)}
      subtitle={format.day(date)}
      trailing={<Text bold>{format.money(amount, currency)}</Text>}
    >
      {note ? (
        <Text variant="note" tone="secondary" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
    </Row>
  );
}
