import type { AccommodationStatistics } from '@camper/domain/accommodations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { StatTile } from '@/shared/ui/StatTile';
import { Text } from '@/shared/ui/Text';
import { ValueRow } from '@/shared/ui/ValueRow';

import { Breakdown } from './Breakdown';
import { MonthChart } from './MonthChart';

interface FiguresProps {
  statistics: AccommodationStatistics;
}

export function Figures({ statistics }: FiguresProps) {
  const { t } = useTranslation(['accommodationList', 'accommodation']);
  const format = useFormat();
  const averages = Object.entries(statistics.averagePerNight);
  return (
    <View className="gap-6">
      <View className="flex-row gap-2" testID="accommodation-statistics-totals">
        <StatTile
          value={format.number(statistics.nights)}
          label={t('statistics.nights')}
        />
        <StatTile
          value={format.number(statistics.accommodations)}
          label={t('statistics.accommodations')}
        />
        <StatTile
          value={format.percent(statistics.freeShare)}
          label={t('statistics.free')}
        />
      </View>
      <View className="gap-2">
        <SectionTitle title={t('statistics.byMonth')} />
        <MonthChart nightsByMonth={statistics.nightsByMonth} />
      </View>
      {averages.length > 0 && (
        <View className="gap-1" testID="accommodation-statistics-averages">
          <SectionTitle title={t('statistics.average')} />
          {averages.map(([currency, amount]) => (
            <ValueRow
              key={currency}
              label={format.currencyName(currency)}
              value={format.money(amount, currency)}
            />
          ))}
          <Text variant="small" tone="secondary">
            {t('statistics.averageNote')}
          </Text>
        </View>
      )}
      <Breakdown
        title={t('statistics.byKind')}
        parts={statistics.nightsByKind.map(({ kind, nights }) => ({
          label: t(`accommodation:kind.${kind}`),
          nights,
        }))}
        testID="accommodation-statistics-kinds"
      />
      <Breakdown
        title={t('statistics.byCountry')}
        parts={statistics.nightsByCountry.map(({ country, nights }) => ({
          label: country
            ? format.countryName(country)
            : t('statistics.noCountry'),
          nights,
        }))}
        testID="accommodation-statistics-countries"
      />
    </View>
  );
}
