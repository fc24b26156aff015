import { createContext, useContext, useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useNeedsCover } from '@/shared/device/contentCover';

/** Sheets and dialogs float above everything, so a screen that is locked or left sets this false. */
export const OverlaysAllowed = createContext(true);

/** The window's own insets, for where a banner has taken the top one from the screens. */
export const WindowInsets = createContext<EdgeInsets | null>(null);

interface OverlayProps {
  label: string;
  /** Called for the backdrop, Android's back button, Escape and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

const fill = { flex: 1 };
const fadeIn = FadeIn.duration(150);

/** The dimmed layer under a sheet or dialog. Its children keep their React contexts and stay above the keyboard. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => {
    // On the web this would blur the opener, to which focus must return.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  const screenInsets = useContext(SafeAreaInsetsContext);
  const insets = useContext(WindowInsets) ?? screenInsets;
  const needsCover = useNeedsCover() && Platform.OS === 'ios';
  if (!useContext(OverlaysAllowed)) return null;

  const layer = (
    <GestureHandlerRootView style={fill} onAccessibilityEscape={onClose}>
      <Animated.View entering={fadeIn} style={StyleSheet.absoluteFill}>
        <View
          // Takes a browser's first focus, so that a stray Enter confirms nothing.
          tabIndex={-1}
          className="flex-1 bg-black/50 web:outline-none"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          testID="overlay-backdrop"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={fill}
      >
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </KeyboardAvoidingView>
      {needsCover && (
        <View className="absolute inset-0 bg-page" testID="overlay-cover" />
      )}
    </GestureHandlerRootView>
  );

  // iOS refuses to present a Modal, picker or share sheet while another Modal is closing.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{layer}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {layer}
    </Modal>
  );
}
