export { useNavigationTheme } from './libraryThemes';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export { useColors, useScheme } from './useColors';
