import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { sizes } from '@/shared/theme';

import { useBottomClearance } from './clearance';
import { screenMark } from './screenMark';

export interface ScreenFrameProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** Scrolls the content, with page margins and a gap of 16. A list scrolls itself and pads with `useBottomClearance`. */
  scroll?: boolean;
  /** False drops the margins and gap of scrolling content. */
  padded?: boolean;
  /** Lets a photo run under the status bar. */
  bleedTop?: boolean;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
}

export function ScreenFrame({
  children,
  header,
  footer,
  fab,
  scroll = false,
  padded = true,
  bleedTop = false,
  scrollRef,
  testID,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance({ fab: Boolean(fab) });
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);
  return (
    <View
      {...screenMark}
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // Banners above the screen push it down the window.
        keyboardVerticalOffset={windowHeight - height}
        style={{ flex: 1 }}
      >
        <View
          className="w-full flex-1 self-center"
          style={{
            maxWidth: sizes.column,
            paddingTop: bleedTop ? 0 : insets.top,
          }}
        >
          {header}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1 }}
            >
              <View
                className={padded ? 'grow gap-4 px-4 pt-1' : 'grow'}
                style={{ paddingBottom: footer ? sizes.pageMargin : clearance }}
              >
                {children}
              </View>
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? (
            <View
              className="gap-2 border-t border-divider px-4 pt-3"
              style={{ paddingBottom: clearance }}
            >
              {footer}
            </View>
          ) : null}
          {fab}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
