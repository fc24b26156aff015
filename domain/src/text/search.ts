/** Letters that Unicode does not split into a base letter and an accent. */
const plainLetters = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ł: 'l',
    ı: 'i',
    ς: 'σ',
    '’': "'",
    '‘': "'",
    '–': '-',
    '\u00a0': ' ',
    '\u202f': ' ',
  })
);

/** How people write these letters on a keyboard that lacks them. */
const spelledOut: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

// Most text is ASCII or plain Cyrillic, which these patterns pass over natively.
const FOLDABLE = /[^\0-\x7fа-ик-я]/g;
const SPELLABLE = /[äöüøå]/g;

function plainLetter(letter: string): string {
  let plain = plainLetters.get(letter);
  if (plain === undefined) {
    plain = letter.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
    plainLetters.set(letter, plain);
  }
  return plain;
}

/** Lower case without accents: `Müritz` gives `muritz`, `Ёлочка` gives `елочка`. */
export function foldForSearch(text: string): string {
  return text.toLowerCase().replace(FOLDABLE, plainLetter);
}

/** The folded text and, where it differs, the same with `ü` as `ue`. */
export function spellingsOf(text: string): string[] {
  const lower = text.toLowerCase();
  const spelled = lower.replace(SPELLABLE, (letter) => spelledOut[letter]);
  return (spelled === lower ? [lower] : [lower, spelled]).map(foldForSearch);
}

/** What `matcherFor` searches. Compute it once a record, not once a keystroke. */
export function searchableText(
  ...fields: (string | null | undefined)[]
): string {
  return spellingsOf(fields.join('\n')).join('\n');
}

/** Tells whether a `searchableText` holds every word of the query, in any order. */
export function matcherFor(query: string): (searchable: string) => boolean {
  const words = query.split(/\s+/).filter(Boolean).map(spellingsOf);
  return (searchable) => {
    for (let index = 0; index < words.length; index++) {
      const word = words[index];
      if (searchable.includes(word[0])) continue;
      if (word.length === 1 || !searchable.includes(word[1])) return false;
    }
    return true;
  };
}
