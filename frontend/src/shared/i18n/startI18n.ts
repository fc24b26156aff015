import { AppState, Platform } from 'react-native';

import { currentFormat, refreshFormat } from './currentFormat';
import { i18n } from './instance';
import { languagePreference, unitsPreference } from './preferences';

function applyLanguage(): void {
  refreshFormat();
  const { language } = currentFormat();
  if (language !== i18n.language) void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

languagePreference.subscribe(applyLanguage);
unitsPreference.subscribe(applyLanguage);

/** Call once the preferences are loaded. Returns the function that stops it. */
export function startI18n(): () => void {
  applyLanguage();
  // Android changes its language without restarting the app.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') applyLanguage();
  });
  return () => foreground.remove();
}
