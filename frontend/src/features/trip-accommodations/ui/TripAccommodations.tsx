import {
  type NightRun,
  paymentsByAccommodation,
  totalStillToPay,
  tripNights,
} from '@camper/domain/accommodations';
import { type Day, yearOf } from '@camper/domain/days';
import type { Accommodation, Expense, Trip } from '@camper/domain/records';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccommodationRow } from '@/entities/accommodation';
import { useFormat } from '@/shared/i18n';
import type { Action } from '@/shared/ui/action';
import { LongList } from '@/shared/ui/LongList';
import { StateView } from '@/shared/ui/StateView';
import { ValueRow } from '@/shared/ui/ValueRow';

import { type ItineraryEntry, itineraryOf } from '../model/itinerary';
import { GapRow } from './GapRow';
import { NightsOverview } from './NightsOverview';

interface TripAccommodationsProps {
  header: ReactElement;
  trip: Trip;
  accommodations: readonly Accommodation[];
  expenses: readonly Expense[];
  today: Day;
  help: Action;
  onOpen: (accommodation: Accommodation) => void;
  /** Absent in a trip that is read-only. */
  onAdd?: (gap?: NightRun) => void;
}

export function TripAccommodations({
  header,
  trip,
  accommodations,
  expenses,
  today,
  help,
  onOpen,
  onAdd,
}: TripAccommodationsProps) {
  const { t } = useTranslation(['accommodationDetail', 'accommodation']);
  const format = useFormat();
  const { nights, entries, payments, open } = useMemo(() => {
    const nights = tripNights(trip, accommodations);
    return {
      nights,
      entries: accommodations.length
        ? itineraryOf(trip, accommodations, nights)
        : [],
      payments: paymentsByAccommodation(expenses),
      open: totalStillToPay(accommodations, expenses),
    };
  }, [trip, accommodations, expenses]);
  const stillToPay = format.totals(open);

  function renderEntry(entry: ItineraryEntry) {
    if (entry.type === 'gap') return <GapRow gap={entry.gap} onFill={onAdd} />;
    return (
      <AccommodationRow
        accommodation={entry.accommodation}
        payments={payments.get(entry.key)}
        withKind={false}
        withYear={yearOf(entry.day) !== yearOf(trip.startDate ?? today)}
        warning={entry.flag && t(`trip.${entry.flag}`)}
        onPress={onOpen}
        testID="trip-accommodations-row"
      />
    );
  }

  return (
    <LongList
      underFab={Boolean(onAdd)}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={
        <View>
          {header}
          {entries.length > 0 && (
            <NightsOverview nights={nights} today={today} onFill={onAdd} />
          )}
        </View>
      }
      ListEmptyComponent={
        <StateView
          icon="tent"
          title={t('trip.emptyTitle')}
          message={t('trip.emptyMessage')}
          action={onAdd && { label: t('trip.add'), onPress: () => onAdd() }}
          secondAction={help}
          testID="trip-accommodations-empty"
        />
      }
      ListFooterComponent={
        stillToPay ? (
          <View className="mt-2 border-t border-divider pt-2">
            <ValueRow
              bold
              label={t('accommodation:stillToPay')}
              value={stillToPay}
              testID="trip-accommodations-still-to-pay"
            />
          </View>
        ) : null
      }
      testID="trip-accommodations"
    />
  );
}
