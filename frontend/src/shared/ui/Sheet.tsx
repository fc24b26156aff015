import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/shared/theme';

import { Overlay } from './Overlay';
import {
  SheetHandle,
  SheetHeadingContext,
  type SheetHeading,
} from './SheetHandle';

export interface SheetProps extends SheetHeading {
  open: boolean;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False for content that scrolls itself; it then gets no margins. */
  scroll?: boolean;
  /** Takes the full height, so that it stays still while its content changes. */
  tall?: boolean;
}

/** The handle at its tallest, and a strip of the page above it. */
const HEADROOM = 104;
const slide = { duration: 220 };

export function Sheet({ open, ...rest }: SheetProps) {
  if (!open) return null;
  return (
    <Overlay label={rest.title} onClose={rest.onClose}>
      <SheetPanel {...rest} />
    </Overlay>
  );
}

function SheetPanel({
  children,
  footer,
  scroll = true,
  tall = false,
  ...heading
}: Omit<SheetProps, 'open'>) {
  const insets = useSafeAreaInsets();
  // Shrinks when the keyboard opens.
  const [room, setRoom] = useState(useWindowDimensions().height);
  const maxHeight = room - insets.top - HEADROOM;
  return (
    <View
      pointerEvents="box-none"
      // A browser would scroll the library's frame to a focused field that is still sliding in.
      className="w-full flex-1 self-center web:[&>div]:!overflow-clip"
      style={{ maxWidth: sizes.column }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <SheetHeadingContext value={heading}>
        <BottomSheet
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          animationConfigs={slide}
          onClose={heading.onClose}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetView>
            <View
              testID={heading.testID}
              style={{
                maxHeight,
                height: tall ? maxHeight : undefined,
                paddingBottom: Math.max(insets.bottom, sizes.pageMargin),
              }}
            >
              {scroll ? (
                <ScrollView keyboardShouldPersistTaps="handled">
                  <View className="gap-3 px-4 py-1">{children}</View>
                </ScrollView>
              ) : (
                children
              )}
              {footer ? (
                <View className="gap-2 px-4 pt-3">{footer}</View>
              ) : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </SheetHeadingContext>
    </View>
  );
}

// The library's own background announces itself, in English.
function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-sheet bg-raised" />;
}
