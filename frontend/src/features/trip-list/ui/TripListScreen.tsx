import { tripStatuses } from '@camper/domain/records';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoTrips, TripCard } from '@/entities/trip';
import type { TripListing } from '@/logbook';
import type { Action } from '@/shared/ui/action';
import { ChipGroup } from '@/shared/ui/ChipGroup';
import { Fab } from '@/shared/ui/Fab';
import { LongList } from '@/shared/ui/LongList';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { SearchField } from '@/shared/ui/SearchField';
import { StateView } from '@/shared/ui/StateView';

import { filterTrips, type StatusFilter } from '../model/filterTrips';

interface TripListScreenProps {
  header: ReactNode;
  ad: ReactNode;
  trips: readonly TripListing[];
  help: Action;
  onOpenTrip: (tripId: string) => void;
  onNewTrip: () => void;
}

export function TripListScreen({
  header,
  ad,
  trips,
  help,
  onOpenTrip,
  onNewTrip,
}: TripListScreenProps) {
  const { t } = useTranslation(['trips', 'common']);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const listed = useMemo(
    () => filterTrips(trips, status, query),
    [trips, status, query]
  );

  if (trips.length === 0) {
    return (
      <ScreenFrame scroll header={header} testID="trips-list">
        {ad}
        <NoTrips onNewTrip={onNewTrip} help={help} testID="trips-list-empty" />
      </ScreenFrame>
    );
  }

  function showAll() {
    setQuery('');
    setStatus('all');
  }

  return (
    <ScreenFrame
      header={header}
      fab={<Fab label={t('new')} onPress={onNewTrip} testID="trips-list-new" />}
      testID="trips-list"
    >
      <View className="gap-2 px-4 pb-2">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
          testID="trips-list-search"
        />
        <ChipGroup<StatusFilter>
          scroll
          label={t('statusFilter')}
          options={[
            { value: 'all', label: t('common:all') },
            ...tripStatuses.map((value) => ({
              value,
              label: t(`status.${value}`),
            })),
          ]}
          value={status}
          onChange={setStatus}
          testID="trips-list-status"
        />
      </View>
      <LongList
        underFab
        data={listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="py-2">
            <TripCard
              listing={item}
              onPress={() => onOpenTrip(item.id)}
              testID="trips-list-card"
            />
          </View>
        )}
        ListHeaderComponent={<>{ad}</>}
        ListEmptyComponent={
          <StateView
            icon="magnify"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
            action={{ label: t('noMatch.showAll'), onPress: showAll }}
            testID="trips-list-no-match"
          />
        }
      />
    </ScreenFrame>
  );
}
