import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';

import { sizes } from '@/shared/theme';

import { useBottomClearance } from './clearance';
import { ListCell } from './ListCell';

// Rows are most of what a tap costs, and the default draws half as many again out of sight.
const DRAWN_PAST_THE_EDGE = 120;

export interface LongListProps<Item> extends FlashListProps<Item> {
  /** Leaves room at the end for the screen's floating button. */
  underFab?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen's list of any length, with the page's margins. */
export function LongList<Item>({ underFab, ...list }: LongListProps<Item>) {
  const paddingBottom = useBottomClearance({ fab: underFab });
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      drawDistance={DRAWN_PAST_THE_EDGE}
      CellRendererComponent={ListCell}
      // Otherwise a new first row would lie hidden above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: sizes.pageMargin,
        paddingBottom,
      }}
      {...list}
    />
  );
}
