import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, useColors } from '@/shared/theme';

import { ToastHost } from './ToastHost';

interface UiProvidersProps {
  children: ReactNode;
}

export function UiProviders({ children }: UiProvidersProps) {
  const backgroundColor = useColors().page;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <SafeAreaProvider>
        <ThemeProvider>
          {children}
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
