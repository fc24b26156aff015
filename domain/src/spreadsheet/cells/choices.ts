import type { AccommodationKind } from '../../records/index.ts';
import { dictionary, keysOf, remembered } from '../words/index.ts';
import { plainForm } from './text.ts';

const kindWord = dictionary(({ kinds }) => kinds);
const answerWord = dictionary(({ answers }) => answers);

export const readStatus = dictionary(({ statuses }) => statuses);

export function readYesNo(cell: string): boolean | undefined {
  const answer = answerWord(cell);
  return answer && answer === 'yes';
}

/** A known kind, or the one kind that its words name, as in `Camping municipal`. */
export const readKind = remembered((cell): AccommodationKind | undefined => {
  const named = new Set(
    cell
      .split(/[\s/,()]+/)
      .map(kindWord)
      .filter(Boolean)
  );
  // Wild camping is anything but a campsite.
  const isWild = /wild|free|sauvage|дик/i.test(cell);
  return (
    kindWord(cell) ?? (named.size === 1 && !isWild ? [...named][0] : undefined)
  );
});

/** Reads `3`, `3.0` or `3 Nächte`. */
export function readCount(cell: string): number | undefined {
  const text = plainForm(cell);
  const found = /^(\d{1,5})(?:[.,]00?)?(?: ?[a-zа-яäé.]+)?$/i.exec(text);
  if (found) return Number(found[1]);
  const value = /^[\d.,]+e[+-]?\d+$/i.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
  return Number.isInteger(value) ? value : undefined;
}

/** Reads `4`, `4/5` or `★★★★☆`. */
export function readRating(cell: string): number | undefined {
  return /^[★⭐*☆\ufe0f ]+$/.test(cell)
    ? cell.match(/[★⭐*]/g)?.length
    : readCount(cell.replace(/ ?(\/ ?5|[★⭐*])$/, ''));
}

/** The oval plates that travellers write for countries, and everyday names. */
const shortNames = {
  AT: 'A',
  BE: 'B',
  DE: 'D',
  ES: 'E',
  FR: 'F',
  HU: 'H',
  IT: 'I',
  LU: 'L',
  NO: 'N',
  PT: 'P',
  SE: 'S',
  FI: 'FIN',
  SI: 'SLO',
  IE: 'IRL',
  EE: 'EST',
  RU: 'RUS|РФ',
  US: 'USA|США',
  NL: 'Holland|Hollande|Голландия',
  CZ: 'Czech Republic|République tchèque',
  GB: 'UK|England|Scotland|Wales|Great Britain|Großbritannien|Schottland|Angleterre|Écosse|Англия|Шотландия',
};

/** Pairs of an ISO 3166 code and one of its names, in any language. */
export type CountryNames = Iterable<readonly [code: string, name: string]>;

export function countryReader(
  names: CountryNames
): (cell: string) => string | undefined {
  const codes = new Map<string, string>();
  for (const [code, name] of [...names, ...Object.entries(shortNames)])
    for (const key of [code, ...name.split('|')].flatMap(keysOf))
      codes.set(key, code);
  return remembered(
    (cell) =>
      codes.get(keysOf(cell)[0]) ?? (/^[A-Z]{2}$/.test(cell) ? cell : undefined)
  );
}
