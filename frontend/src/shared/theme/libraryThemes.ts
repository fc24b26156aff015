import type { Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import { fonts, palettes, radii } from './tokens';
import { useScheme } from './useColors';

type Scheme = keyof typeof palettes;

// The weight is in the font file; asking for one too makes Android swap fonts.
const regular = { fontFamily: fonts.regular, fontWeight: '400' } as const;
const bold = { fontFamily: fonts.bold, fontWeight: '400' } as const;

function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    roundness: radii.control,
    fonts: configureFonts({ config: { ...regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      primaryContainer: colors.selected,
      onPrimaryContainer: colors.onSelected,
      secondaryContainer: colors.selected,
      onSecondaryContainer: colors.onSelected,
      background: colors.page,
      onBackground: colors.main,
      surface: colors.raised,
      onSurface: colors.main,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.secondary,
      inverseSurface: colors.main,
      inverseOnSurface: colors.page,
      outline: colors.field,
      outlineVariant: colors.divider,
      error: colors.onDanger,
      elevation: {
        level0: 'transparent',
        level1: colors.raised,
        level2: colors.raised,
        level3: colors.raised,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  };
}

function navigationTheme(scheme: Scheme): Theme {
  const colors = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: { regular, medium: regular, bold, heavy: bold },
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.page,
      text: colors.main,
      border: colors.divider,
      notification: colors.action,
    },
  };
}

const paper = { light: paperTheme('light'), dark: paperTheme('dark') };
const navigation = {
  light: navigationTheme('light'),
  dark: navigationTheme('dark'),
};

export const usePaperTheme = () => paper[useScheme()];
export const useNavigationTheme = () => navigation[useScheme()];
