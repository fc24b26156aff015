/** `region` gives the formats when the phone is set to another language. */
export const languages = [
  { code: 'de', name: 'Deutsch', region: 'DE' },
  { code: 'en', name: 'English', region: 'GB' },
  { code: 'fr', name: 'Français', region: 'FR' },
  { code: 'ru', name: 'Русский', region: 'RU' },
] as const;

export type Language = (typeof languages)[number]['code'];

export const languageCodes = languages.map(({ code }) => code);

export const FALLBACK_LANGUAGE = 'en' satisfies Language;
