import { foldForSearch } from '@camper/domain/text';

import type { Language } from '@/shared/i18n';

import { contentFiles } from './contentFiles';

/** Splitting by it gives the words at the odd positions, and what lies between at the even. */
export const WORD = /([\p{L}\p{M}\p{N}]+)/u;

const MIN_STEM_LENGTH = 3;

export const wordsOf = (text: string) =>
  text.split(WORD).filter((_, index) => index % 2 === 1);

/** Reduces a word to what its forms share, and a filler word to nothing. */
export type Stemmer = (word: string) => string | null;

export function stemmerFor(language: Language): Stemmer {
  const { fillers, endings } = contentFiles(`./${language}/search.json`) as {
    fillers: string;
    endings: string;
  };
  const fillerWords = new Set(wordsOf(foldForSearch(fillers)));
  const anyEnding = wordsOf(foldForSearch(endings)).join('|');
  const inflected = new RegExp(`^(.{${MIN_STEM_LENGTH},}?)(?:${anyEnding})$`);
  const stems = new Map<string, string | null>();

  function stemOf(word: string) {
    const folded = foldForSearch(word);
    if (folded.length < 2 || fillerWords.has(folded)) return null;
    return inflected.exec(folded)?.[1] ?? folded;
  }

  return (word) => {
    if (!stems.has(word)) stems.set(word, stemOf(word));
    return stems.get(word) ?? null;
  };
}
