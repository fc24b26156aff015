import type { Language } from '@/shared/i18n';

import { contentFiles } from './contentFiles';

interface GlossaryFile {
  phrases: Record<string, string>;
  terms: Record<string, { text: string; meaning: string; keywords?: string }>;
}

/** A reception phrase or a camping term. Its id is the same in every language. */
export interface GlossaryEntry {
  id: string;
  kind: 'phrase' | 'term';
  text: string;
  meaning?: string;
  keywords?: string;
}

export function glossaryIn(language: Language): GlossaryEntry[] {
  const { phrases, terms } = contentFiles(
    `./${language}/glossary.json`
  ) as GlossaryFile;
  return [
    ...Object.entries(phrases).map(([name, text]): GlossaryEntry => ({
      id: `phrase-${name}`,
      kind: 'phrase',
      text,
    })),
    ...Object.entries(terms).map(([name, term]): GlossaryEntry => ({
      id: `term-${name}`,
      kind: 'term',
      ...term,
    })),
  ];
}

export function translationOf(entryId: string, language: Language): string {
  return glossaryIn(language).find(({ id }) => id === entryId)?.text ?? '';
}
