import type { Day } from '@camper/domain/days';
import { type ComponentType, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockedTripsNote } from '@/entities/trip';
import type { OpenTrip } from '@/logbook';
import type { Action } from '@/shared/ui/action';
import { Button } from '@/shared/ui/Button';
import { Fab } from '@/shared/ui/Fab';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

import type { Selection } from '../model/useSelection';
import { FilterBar } from './FilterBar';
import { type EntryProps, SelectionList } from './SelectionList';
import { SelectionMap } from './SelectionMap';
import { SelectionTotals } from './SelectionTotals';

interface AccommodationListScreenProps {
  header: ReactNode;
  ad: ReactNode;
  selection: Selection;
  /** Older trips are still being read. */
  isLoading: boolean;
  isMap: boolean;
  trips: readonly OpenTrip[];
  lockedTrips: number;
  today: Day;
  Entry: ComponentType<EntryProps>;
  help: Action;
  onNew: () => void;
  onImport: () => void;
}

export function AccommodationListScreen(props: AccommodationListScreenProps) {
  const { header, ad, selection, isLoading, isMap, Entry, onNew } = props;
  const { t } = useTranslation(['accommodationList', 'common']);
  const { all, selected } = selection;
  // The rows come first; adding up thousands of them can wait a frame.
  const totalled = useDeferredValue(selected);
  const leftOut = <LockedTripsNote count={props.lockedTrips} />;

  if (all.length === 0 && !isLoading) {
    return (
      <ScreenFrame scroll header={header} testID="accommodation-list">
        {ad}
        {leftOut}
        <StateView
          icon="tent"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('new'),
            onPress: onNew,
            testID: 'accommodation-list-new',
          }}
          secondAction={props.help}
          testID="accommodation-list-empty"
        />
        <Button
          variant="outline"
          icon="table-arrow-down"
          label={t('import')}
          onPress={props.onImport}
          testID="accommodation-list-empty-import"
        />
      </ScreenFrame>
    );
  }

  const summary = (
    <View className="gap-1 py-2">
      {isLoading ? (
        <Text variant="note" tone="secondary">
          {t('common:loading')}
        </Text>
      ) : (
        <SelectionTotals selected={totalled} />
      )}
      {leftOut}
      {!isMap && ad}
    </View>
  );
  const noMatch = (
    <StateView
      icon="magnify"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.showAll'), onPress: () => selection.reset() }}
      testID="accommodation-list-no-match"
    />
  );

  return (
    <ScreenFrame
      header={header}
      fab={
        !isMap && (
          <Fab
            label={t('new')}
            onPress={onNew}
            testID="accommodation-list-new"
          />
        )
      }
      testID="accommodation-list"
    >
      <FilterBar selection={selection} trips={props.trips} />
      {isMap ? (
        <SelectionMap selected={selected} header={summary} Entry={Entry} />
      ) : (
        <SelectionList
          selected={selected}
          filter={selection.filter}
          today={props.today}
          header={summary}
          empty={isLoading ? <StateView kind="loading" /> : noMatch}
          Entry={Entry}
        />
      )}
    </ScreenFrame>
  );
}
