import { useColorScheme } from 'react-native';

import { palettes, type Palette } from './tokens';

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For what a class cannot colour: icons, SVG, Paper and native props. */
export function useColors(): Palette {
  return palettes[useScheme()];
}
