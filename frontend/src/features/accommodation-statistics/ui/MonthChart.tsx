import { dayFromParts } from '@camper/domain/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';

const TALLEST_BAR = 110;
const EMPTY_BAR = 3;
const INITIAL = { year: false, width: 'narrow' } as const;

interface MonthChartProps {
  /** January to December. */
  nightsByMonth: readonly number[];
}

export function MonthChart({ nightsByMonth }: MonthChartProps) {
  const { t } = useTranslation('accommodation');
  const format = useFormat();
  const most = Math.max(1, ...nightsByMonth);
  return (
    <View
      className="flex-row items-end gap-1"
      testID="accommodation-statistics-months"
    >
      {nightsByMonth.map((nights, index) => {
        const month = dayFromParts(2000, index + 1, 1);
        const name = format.month(month, { year: false });
        const initial = format.month(month, INITIAL);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${name}, ${t('nights', { count: nights })}`}
            className="flex-1 items-center gap-1"
          >
            {nights > 0 && (
              <Text variant="tiny" allowFontScaling={false}>
                {format.number(nights)}
              </Text>
            )}
            <View
              className={`w-full rounded ${nights > 0 ? 'bg-accent' : 'bg-divider'}`}
              style={{
                height: Math.max(EMPTY_BAR, (TALLEST_BAR * nights) / most),
              }}
            />
            <Text variant="tiny" tone="secondary">
              {initial}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
