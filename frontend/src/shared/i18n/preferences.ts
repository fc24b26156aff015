import { z } from 'zod';

import { definePreference } from '@/shared/storage/preferences';

import { languageCodes } from './languages';

/** `null` follows the phone; `useFormat().language` is the language in use. */
export const languagePreference = definePreference(
  'language',
  z.enum(languageCodes).nullable(),
  null
);

export const unitsPreference = definePreference(
  'units',
  z.enum(['metric', 'imperial']),
  'metric'
);

export type Units = ReturnType<typeof unitsPreference.get>;
