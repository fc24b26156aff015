import { accommodationKinds } from '@camper/domain/records';
import { countFilters } from '@camper/domain/selection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenTrip } from '@/logbook';
import { Badge } from '@/shared/ui/Badge';
import { IconButton } from '@/shared/ui/IconButton';
import { SearchField } from '@/shared/ui/SearchField';

import type { Selection } from '../model/useSelection';
import { FilterSheet } from './FilterSheet';
import { OptionalChips } from './OptionalChips';

interface FilterBarProps {
  selection: Selection;
  trips: readonly OpenTrip[];
}

export function FilterBar({ selection, trips }: FilterBarProps) {
  const { t } = useTranslation(['accommodationList', 'accommodation']);
  const [isOpen, setOpen] = useState(false);
  const { filter, change } = selection;
  const number = countFilters(filter);
  return (
    <View className="gap-2 px-4 pb-1">
      <View className="-mr-2.5 flex-row items-center gap-1">
        <View className="flex-1">
          <SearchField
            value={filter.query}
            onChangeText={(query) => change({ query })}
            placeholder={t('search')}
            testID="accommodation-list-search"
          />
        </View>
        <View>
          <IconButton
            icon="tune-variant"
            label={
              number > 0 ? t('filter.open', { number }) : t('filter.title')
            }
            onPress={() => setOpen(true)}
            testID="accommodation-list-filters"
          />
          {number > 0 && (
            <View
              aria-hidden
              pointerEvents="none"
              className="absolute -top-1.5 right-0"
            >
              <Badge
                tone="selected"
                label={`${number}`}
                testID="accommodation-list-filter-count"
              />
            </View>
          )}
        </View>
      </View>
      <OptionalChips
        scroll
        label={t('filter.kind')}
        values={accommodationKinds}
        labelOf={(kind) => t(`accommodation:kind.${kind}`)}
        value={filter.kind}
        onChange={(kind) => change({ kind })}
        testID="accommodation-list-kind"
      />
      {isOpen && (
        <FilterSheet
          selection={selection}
          trips={trips}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
