import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { usePaperTheme } from './libraryThemes';
import { fonts } from './tokens';

const fontFiles = {
  [fonts.regular]: Inter_400Regular,
  [fonts.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps) {
  const [loaded, failure] = useFonts(fontFiles);
  return (
    <PaperProvider theme={usePaperTheme()}>
      <StatusBar style="auto" />
      {loaded || failure ? children : null}
    </PaperProvider>
  );
}
