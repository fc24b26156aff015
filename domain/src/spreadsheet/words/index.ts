import { spellingsOf } from '../../text/index.ts';
import { de } from './de.ts';
import { en } from './en.ts';
import { fr } from './fr.ts';
import { ru } from './ru.ts';
import type { Vocabulary, Words } from './vocabulary.ts';

export const vocabularies = { en, de, fr, ru };
export type SheetLanguage = keyof typeof vocabularies;

export const firstOf = (words: Words) => words.split('|')[0];

/** Left out of keys, so that `Preis/Nacht` is `Preis pro Nacht`. */
const linkingWords = new Set(
  'per of the pro je der des par de du d l la le за в'.split(' ')
);

export function wordsIn(folded: string): string[] {
  return folded.split(/[^a-z0-9а-я]+/).filter(Boolean);
}

function keyOfFolded(folded: string): string {
  const words = wordsIn(folded);
  const telling = words.filter((word) => !linkingWords.has(word));
  return (telling.length > 0 ? telling : words).join('') || folded.trim();
}

/** A text's keys, blind to case, accents and punctuation; `ü` gives a second one with `ue`. */
export function keysOf(text: string): string[] {
  return spellingsOf(text.normalize('NFKC').replace(/\ufe0f/g, '')).map(
    keyOfFolded
  );
}

/** A sheet repeats few values many times, so each is worked out once. */
export function remembered<T>(read: (text: string) => T): (text: string) => T {
  const MAX_REMEMBERED = 500;
  const results = new Map<string, T>();
  return (text) => {
    if (results.has(text)) return results.get(text) as T;
    if (results.size >= MAX_REMEMBERED) results.clear();
    const result = read(text);
    results.set(text, result);
    return result;
  };
}

/** Looks a text up among words of any language. */
export function dictionary<Meaning extends string>(
  pick: (vocabulary: Vocabulary) => Record<Meaning, Words>
): (text: string) => Meaning | undefined {
  let meanings: Map<string, Meaning> | undefined;
  const build = () =>
    new Map(
      Object.values(vocabularies)
        .flatMap((each) => Object.entries<Words>(pick(each)))
        .flatMap(([meaning, words]) =>
          words
            .split('|')
            .flatMap(keysOf)
            .map((key) => [key, meaning as Meaning] as const)
        )
    );
  return remembered((text) => (meanings ??= build()).get(keysOf(text)[0]));
}
