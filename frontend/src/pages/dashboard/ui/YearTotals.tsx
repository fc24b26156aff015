import { yearOf } from '@camper/domain/days';
import { yearTotals } from '@camper/domain/totals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockedTripsNote } from '@/entities/trip';
import { isOpenTrip, useTrips } from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { useFormat } from '@/shared/i18n';
import { StatTile } from '@/shared/ui/StatTile';

export function YearTotals() {
  const { t } = useTranslation('stages');
  const format = useFormat();
  const year = yearOf(useToday());
  const trips = useTrips();
  const summaries = trips.filter(isOpenTrip).map(({ summary }) => summary);
  const { km, nights, spend } = yearTotals(summaries, year);
  const amounts = Object.entries(spend).sort(([a], [b]) =>
    format.compare(a, b)
  );
  if (amounts.length === 0) amounts.push([format.defaultCurrency, 0]);

  return (
    <View className="gap-2" testID="dashboard-totals">
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          value={format.number(format.distanceValue(km), 0)}
          label={t('totals.distance', { unit: format.distanceUnit, year })}
          testID="dashboard-totals-distance"
        />
        <StatTile
          value={format.number(nights)}
          label={t('totals.nights', { count: nights })}
          testID="dashboard-totals-nights"
        />
        {amounts.map(([currency, amount]) => (
          <StatTile
            key={currency}
            value={format.money(amount, currency, { whole: true })}
            label={t('totals.spent')}
            testID="dashboard-totals-spend"
          />
        ))}
      </View>
      <LockedTripsNote count={trips.length - summaries.length} />
    </View>
  );
}
