import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/shared/theme';

/** True for the screens that the tab bar floats over. */
export const UnderTabBar = createContext(false);

/** The distance from the screen's lower edge to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, sizes.pageMargin);
}

/** The bottom padding that lets a list end above the home bar, the tab bar and, if asked, a Fab. */
export function useBottomClearance({ fab = false } = {}): number {
  const underTabBar = useContext(UnderTabBar);
  return (
    useTabBarOffset() +
    (underTabBar ? sizes.tabBar + sizes.pageMargin : 0) +
    (fab ? sizes.fab + sizes.pageMargin : 0)
  );
}
