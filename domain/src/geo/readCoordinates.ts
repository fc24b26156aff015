import type { Reading } from '../problems/index.ts';
import { isOnEarth, roundPosition, type Position } from './position.ts';

const MAX_LENGTH = 2000;

interface Angle {
  degrees: number;
  axis?: 'lat' | 'lon';
}

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DECIMAL}[ +]*,[ +]*${DECIMAL}(?![\d.])`;

/** The marked place comes before the centre of the view: `geo:0,0?q=…` has both. */
const LINK_FORMS = [
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=${PAIR}`,
  String.raw`^geo:(?!0,0\?)${PAIR}`,
  String.raw`/@${PAIR}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((form) => new RegExp(form, 'i'));

function readLink(link: string): Position | undefined {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  for (const form of LINK_FORMS) {
    const found = form.exec(plain);
    if (found) return { lat: Number(found[1]), lon: Number(found[2]) };
  }
  return undefined;
}

/** "O" is east in German (Ost) and west in French (ouest). */
const MEANING_OF_O: Record<string, string> = { de: 'E', fr: 'W' };

function normalise(text: string, language: string): string {
  const spelled = text
    .toUpperCase()
    .replace(/(LATITUDE|LONGITUDE|LAT|LONG?|LNG|GPS)[:=]?|[()[\]]/g, ' ')
    .replace(/С\.?\s*Ш\.?/g, 'N')
    .replace(/Ю\.?\s*Ш\.?/g, 'S')
    .replace(/В\.?\s*Д\.?/g, 'E')
    .replace(/З\.?\s*Д\.?/g, 'W')
    .replace(/O/g, MEANING_OF_O[language] ?? 'O')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  return spelled.includes('.')
    ? spelled
    : spelled.replace(/(\d+),(\d+)/g, '$1.$2');
}

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([+-])?${NUMBER}(?: ?°|(?![\d.]))` +
    String.raw`(?: ?${NUMBER}(?: ?'|(?![\d.]))(?: ?${NUMBER}(?: ?")?)?)? ?([NSEW])?$`
);

function readAngle(text: string): Angle | undefined {
  const found = ANGLE.exec(text.trim());
  if (!found) return undefined;
  const [, before, sign, whole, minutes, seconds, after] = found;
  const side = before ?? after;
  if ((before && after) || (side && sign === '-')) return undefined;
  // Bare numbers in a row could be anything; minutes need a mark or a side.
  if (minutes && !side && !text.includes('°')) return undefined;
  const parts = [whole, minutes, seconds].filter(Boolean);
  if (parts.slice(0, -1).some((part) => part.includes('.'))) return undefined;
  if (parts.slice(1).some((part) => Number(part) >= 60)) return undefined;
  const size = parts.reduce(
    (sum, part, index) => sum + Number(part) / 60 ** index,
    0
  );
  const isNegative = sign === '-' || side === 'S' || side === 'W';
  const degrees = isNegative ? -size : size;
  if (!side) return { degrees };
  return { degrees, axis: 'NS'.includes(side) ? 'lat' : 'lon' };
}

function pairUp(first?: Angle, second?: Angle): Position | undefined {
  if (!first || !second || !first.axis !== !second.axis) return undefined;
  if (first.axis && first.axis === second.axis) return undefined;
  return first.axis === 'lon'
    ? { lat: second.degrees, lon: first.degrees }
    : { lat: first.degrees, lon: second.degrees };
}

/** Tries each place where the text can part into two angles. */
function readAngles(text: string): Position | undefined {
  for (let cut = 1; cut < text.length; cut++) {
    const skip = ',;/ '.includes(text[cut]) ? 1 : 0;
    if (!skip && !/[NSEW]/.test(text.slice(cut - 1, cut + 1))) continue;
    const position = pairUp(
      readAngle(text.slice(0, cut)),
      readAngle(text.slice(cut + skip))
    );
    if (position) return position;
  }
  return undefined;
}

function readPosition(text: string, language: string): Position | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  return /^(geo|https?):/i.test(text)
    ? readLink(text)
    : readAngles(normalise(text, language));
}

/**
 * Reads pasted coordinates: decimal degrees with a point or a comma, degrees
 * with minutes and seconds, a `geo:` link, or a map link that spells them out.
 */
export function readCoordinates(
  text: string,
  language = 'en'
): Reading<Position> {
  const position = readPosition(text.trim(), language);
  return position && isOnEarth(position)
    ? { ok: true, value: roundPosition(position) }
    : { ok: false, problem: 'notCoordinates' };
}
