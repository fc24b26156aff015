import type { Day } from '@camper/domain/days';
import type { Accommodation } from '@camper/domain/records';
import {
  type AccommodationFilter,
  type ListItem,
  listItems,
} from '@camper/domain/selection';
import type { FlashListRef } from '@shopify/flash-list';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
} from 'react';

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
  /** A change of it leads back to the top. */
  filter: AccommodationFilter;
  today: Day;
  header: ReactElement;
  empty: ReactElement;
  Entry: ComponentType<EntryProps>;
}

export function SelectionList({
  selected,
  filter,
  today,
  header,
  empty,
  Entry,
}: SelectionListProps) {
  const format = useFormat();
  const items = useMemo(() => listItems(selected, today), [selected, today]);
  const list = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  return (
    <LongList
      ref={list}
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
