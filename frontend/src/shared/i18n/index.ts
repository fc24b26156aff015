export { currentFormat, useFormat } from './currentFormat';
export type { DayStyle, Format } from './format';
export { i18n } from './instance';
export {
  FALLBACK_LANGUAGE,
  type Language,
  languageCodes,
  languages,
} from './languages';
export { languagePreference, type Units, unitsPreference } from './preferences';
export { ScreenLanguage } from './ScreenLanguage';
export { startI18n } from './startI18n';
export { useProblemText } from './useProblemText';
