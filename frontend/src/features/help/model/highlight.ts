import type { Span } from './article';
import { WORD } from './words';

type IsMatch = (word: string) => boolean;

const WORDS_BEFORE_MATCH = 5;

export function highlight(text: string, isMatch: IsMatch): Span[] {
  return text.split(WORD).map((part, index) => ({
    kind: index % 2 === 1 && isMatch(part) ? 'match' : 'plain',
    text: part,
  }));
}

const matchesIn = (spans: Span[]) =>
  new Set(spans.filter(({ kind }) => kind === 'match').map(({ text }) => text))
    .size;

/** The line with the most matches, begun shortly before the first so that it shows. */
export function excerpt(lines: string[], isMatch: IsMatch): Span[] {
  const best = lines
    .map((line) => highlight(line, isMatch))
    .reduce(
      (a, b) => (matchesIn(b) > matchesIn(a) ? b : a),
      highlight(lines[0] ?? '', isMatch)
    );
  const start =
    best.findIndex(({ kind }) => kind === 'match') - 2 * WORDS_BEFORE_MATCH;
  return start > 1
    ? [{ kind: 'plain', text: '…' }, ...best.slice(start)]
    : best;
}
