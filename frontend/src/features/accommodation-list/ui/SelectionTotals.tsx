import { averagePerNight, nightsAway } from '@camper/domain/accommodations';
import type { Accommodation } from '@camper/domain/records';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';

interface SelectionTotalsProps {
  selected: readonly Accommodation[];
}

/** With several currencies there is no one average; the statistics list them all. */
export const SelectionTotals = memo(function SelectionTotals({
  selected,
}: SelectionTotalsProps) {
  const { t } = useTranslation(['accommodationList', 'accommodation']);
  const format = useFormat();
  const averages = averagePerNight(selected);
  const figures = [
    t('count', { count: selected.length }),
    t('accommodation:nights', { count: nightsAway(selected) }),
    ...(Object.keys(averages).length === 1
      ? [t('average', { price: format.totals(averages) })]
      : []),
  ];
  return (
    <Text
      variant="note"
      tone="secondary"
      aria-live="polite"
      testID="accommodation-list-totals"
    >
      {figures.join('\u00a0· ')}
    </Text>
  );
});
