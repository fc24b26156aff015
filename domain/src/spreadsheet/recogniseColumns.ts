import { basisWord } from './cells/amount.ts';
import { currencyNamedIn } from './cells/currency.ts';
import {
  amountColumns,
  columns,
  joiners,
  priceColumns,
  type Column,
  type Mapping,
} from './columns.ts';
import {
  dictionary,
  keysOf,
  vocabularies,
  type SheetLanguage,
} from './words/index.ts';

interface Sense {
  column: Column;
  language: SheetLanguage;
  rank: number;
}

const MAX_HEADING_LENGTH = 80;
/** So many of a column's first words also count as the beginning of a heading. */
const LEADING_WORDS = 3;

let senses: Map<string, Sense[]> | undefined;

function buildSenses(): Map<string, Sense[]> {
  const built = new Map<string, Sense[]>();
  for (const language of Object.keys(vocabularies) as SheetLanguage[]) {
    for (const column of columns) {
      const words = vocabularies[language].columns[column].split('|');
      words.forEach((word, rank) => {
        for (const key of keysOf(word))
          built.set(key, [
            ...(built.get(key) ?? []),
            { column, language, rank },
          ]);
      });
    }
  }
  return built;
}

const durationWord = dictionary(({ duration }) => ({ duration }));

const withoutBrackets = (heading: string) =>
  heading.normalize('NFKC').replace(/\(.*?\)|\[.*?\]/g, ' ');

function sensesOf(heading: string): Sense[] {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return [];
  const known = (senses ??= buildSenses());
  const find = (text: string) => known.get(keysOf(text)[0]);
  const { sign, rest } = currencyNamedIn(heading);
  if (sign && (!/[a-zа-я]/i.test(rest) || basisWord(rest) === 'per_night')) {
    // A bare `€`, or `€/night`.
    const column = basisWord(rest) ? 'pricePerNight' : 'price';
    return [{ column, language: 'en', rank: Infinity }];
  }
  const found =
    find(heading) ?? find(rest) ?? find(withoutBrackets(rest)) ?? [];
  // `Strom (€)` is a charge, not a facility.
  const isMoney = ({ column }: Sense) =>
    column === 'paid' || amountColumns.includes(column);
  return sign ? found.filter(isMoney) : found;
}

/** How much a row looks like the headings. */
export function countHeadings(cells: string[]): number {
  return new Set(
    cells.map((cell) => sensesOf(cell.trim())[0]?.column).filter(Boolean)
  ).size;
}

/** Absent where the headings are of no language, or of two alike. */
export function languageOf(headings: string[]): SheetLanguage | undefined {
  const found = headings.map(sensesOf);
  const [first, second] = (Object.keys(vocabularies) as SheetLanguage[])
    .map((language) => ({
      language,
      count: found.filter((all) =>
        all.some((sense) => sense.language === language)
      ).length,
    }))
    .sort((a, b) => b.count - a.count);
  return first.count > second.count ? first.language : undefined;
}

function beginsLike(heading: string, column: Column): boolean {
  const [key] = keysOf(heading);
  return Object.values(vocabularies).some((vocabulary) =>
    vocabulary.columns[column]
      .split('|')
      .slice(0, LEADING_WORDS)
      .flatMap(keysOf)
      .some((word) => word.length > 2 && key.startsWith(word))
  );
}

export function recogniseColumns(headings: string[]): Mapping {
  const found = headings.map(sensesOf);
  const mapping: Mapping = headings.map(() => undefined);

  for (const column of columns) {
    const candidates = found
      .flatMap((all, position) =>
        all
          .filter((sense) => sense.column === column && !mapping[position])
          .map(({ rank }) => ({ position, rank }))
      )
      .sort((a, b) => a.rank - b.rank);
    const chosen = joiners[column] ? candidates : candidates.slice(0, 1);
    for (const { position } of chosen) mapping[position] = column;
  }

  const fill = (
    column: Column,
    unless: Column[],
    fits = (heading: string) => beginsLike(heading, column)
  ) => {
    if (unless.some((each) => mapping.includes(each))) return;
    const position = headings.findIndex(
      (heading, index) => !mapping[index] && fits(heading)
    );
    if (position >= 0) mapping[position] = column;
  };
  fill('name', ['name']);
  fill('checkIn', ['checkIn', 'period']);
  fill('checkOut', ['checkOut', 'nights', 'period']);
  fill('nights', ['checkOut', 'nights'], (heading) =>
    Boolean(durationWord(withoutBrackets(heading)))
  );
  fill('nights', ['checkOut', 'nights']);
  for (const column of priceColumns) fill(column, priceColumns);
  return mapping;
}
