import type { Language } from '@/shared/i18n';

import { type Span, textOf } from './article';
import { excerpt, highlight } from './highlight';
import { searchIn } from './search';

const marked = (spans: Span[]) =>
  spans.filter(({ kind }) => kind === 'match').map(({ text }) => text);

async function topIds(language: Language, query: string) {
  const search = await searchIn(language);
  return search(query)
    .slice(0, 3)
    .map(({ id }) => id);
}

test.each<[string, Language, string, string]>([
  ['no accents', 'fr', 'depenses', 'track-expenses'],
  ['no umlaut', 'de', 'nachte', 'check-your-nights'],
  ['a spelt-out umlaut', 'de', 'naechte', 'check-your-nights'],
  ['е for ё', 'ru', 'жилье', 'add-an-accommodation'],
  ['capitals', 'en', 'VEHICLES', 'manage-vehicles'],
  ['another ending', 'en', 'cancelling', 'cancel-and-refund'],
  ['another ending', 'de', 'Fahrzeugen', 'manage-vehicles'],
  ['another ending', 'fr', 'partagez', 'share-a-trip'],
  ['another ending', 'ru', 'расходами', 'track-expenses'],
  ['a missing letter', 'en', 'expnses', 'track-expenses'],
  ['swapped letters', 'de', 'Statsitik', 'read-statistics'],
  ['a wrong letter', 'fr', 'véhicale', 'manage-vehicles'],
  ['a wrong letter', 'ru', 'стотистика', 'read-statistics'],
  ['half a word', 'en', 'statis', 'read-statistics'],
  ['everyday speech', 'de', 'Womo', 'manage-vehicles'],
  ['everyday speech', 'de', 'Kurtaxe', 'itemise-a-price'],
  ['everyday speech', 'fr', 'aire', 'term-stopover'],
  ['everyday speech', 'ru', 'стоянка', 'add-an-accommodation'],
])('search bears %s: in %s, “%s” finds %s', async (_, language, query, id) =>
  expect(await topIds(language, query)).toContain(id)
);

test('a foreign word from a bill finds its term', async () => {
  const [best] = (await searchIn('en'))('Kurtaxe');
  expect(textOf(best.title)).toMatch(/tourist tax/i);
  expect(marked(best.excerpt)).toEqual(['Kurtaxe']);
});

test.each(['qqqqzzzz', '(*[\\', 'how do I', 'x'.repeat(100_000)])(
  'nonsense and filler words find nothing (%#)',
  async (query) => expect(await topIds('en', query)).toEqual([])
);

describe('highlighting', () => {
  test('marks the word as the text spells it, not as it was typed', async () => {
    const hit = (await searchIn('fr'))('depense').find(
      ({ id }) => id === 'track-expenses'
    )!;
    expect(marked(hit.title)).toEqual(['dépenses']);
  });

  test('keeps the text whole', () => {
    const spans = highlight('Pay, then “pay” again.', (word) =>
      /^pay$/i.test(word)
    );
    expect(textOf(spans)).toBe('Pay, then “pay” again.');
    expect(marked(spans)).toEqual(['Pay', 'pay']);
  });

  test('starts the excerpt shortly before the match', () =>
    expect(
      textOf(
        excerpt(['None here.', 'a b c d e f g h toll i'], (w) => w === 'toll')
      )
    ).toBe('…d e f g h toll i'));
});
