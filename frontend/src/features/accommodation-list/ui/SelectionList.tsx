import type { Day } from '@camper/domain/days';
import type { Accommodation } from '@camper/domain/records';
import { listItems } from '@camper/domain/selection';
import { type ComponentType, type ReactElement, useMemo } from 'react';

import { useFormat } from '@/shared/i18n';
import { LongList } from '@/shared/ui/LongList';
import { SectionTitle } from '@/shared/ui/SectionTitle';

export interface EntryProps {
  accommodation: Accommodation;
  isTonight?: boolean;
  /** It stands under no month's heading. */
  withYear?: boolean;
}

interface SelectionListProps {
  selected: readonly Accommodation[];
  today: Day;
  header: ReactElement;
  empty: ReactElement;
  Entry: ComponentType<EntryProps>;
}

export function SelectionList({
  selected,
  today,
  header,
  empty,
  Entry,
}: SelectionListProps) {
  const format = useFormat();
  const items = useMemo(() => listItems(selected, today), [selected, today]);
  return (
    <LongList
      underFab
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <SectionTitle
            title={format.month(item.month)}
            className="pb-1 pt-3"
          />
        ) : (
          <Entry
            accommodation={item.accommodation}
            isTonight={item.type === 'tonight'}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      testID="accommodation-list-items"
    />
  );
}
