import type { CurrencySpend } from '@camper/domain/expenses';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';
import { Tile } from '@/shared/ui/Tile';
import { ValueRow } from '@/shared/ui/ValueRow';

interface SpendOverviewProps {
  spend: CurrencySpend;
}

export function SpendOverview({ spend }: SpendOverviewProps) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const { currency, total, categories } = spend;
  const testID = `trip-expenses-${currency}`;
  return (
    <Tile className="gap-1">
      <View>
        <Text variant="small" tone="secondary">
          {t('spent', { currency })}
        </Text>
        <Text variant="title" testID={`${testID}-total`}>
          {format.money(total, currency)}
        </Text>
      </View>
      {categories.map(({ category, amount }) => (
        <View key={category} className="pb-1">
          <ValueRow
            label={t(`category.${category}`)}
            value={format.money(amount, currency)}
            testID={`${testID}-${category}`}
          />
          <View
            className="h-1 min-w-1 rounded-full bg-accent"
            style={{ width: `${(amount / total) * 100}%` }}
          />
        </View>
      ))}
    </Tile>
  );
}
