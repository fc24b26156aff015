import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { sizes } from '@/shared/theme';
import { WindowInsets } from '@/shared/ui/Overlay';

import { DamageBanner } from './DamageBanner';
import { RecordingBanner } from './RecordingBanner';
import { SyncBanners } from './SyncBanners';

interface BannersProps {
  children: ReactNode;
}

/** What shows above every screen. While it does, it takes the status bar's inset from them. */
export function Banners({ children }: BannersProps) {
  const insets = useSafeAreaInsets();
  const [isShowing, setShowing] = useState(false);
  const below = useMemo(
    () => (isShowing ? { ...insets, top: 0 } : insets),
    [isShowing, insets]
  );
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: isShowing ? insets.top + 4 : 0 }}
    >
      <View
        className="w-full gap-1 self-center px-4"
        testID="shell-banners"
        style={{ maxWidth: sizes.column }}
        onLayout={({ nativeEvent }) =>
          setShowing(nativeEvent.layout.height > 0)
        }
      >
        <RecordingBanner />
        <SyncBanners />
        <DamageBanner />
      </View>
      <WindowInsets value={insets}>
        <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
      </WindowInsets>
    </View>
  );
}
