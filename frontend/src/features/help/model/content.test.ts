import { interfaceTexts, textsInFile } from '@testing/language/texts';
import { writingFaults } from '@testing/language/writingRules';

import { type Language, languageCodes } from '@/shared/i18n';
import { routeTable } from '@/shared/navigation/routeTable';

import { type Article, linesOf, textOf, topics } from './article';
import { contentFiles } from './contentFiles';
import { glossaryIn } from './glossary';
import { articleIds, articleIn, articlesIn } from './library';

const ids = articleIds('en');
const labels = interfaceTexts('en');

const allLines = ({ body, questions }: Article) =>
  linesOf([...body, ...questions.flatMap(({ answer }) => answer)]);

const labelKeysIn = (language: Language, id: string) =>
  (contentFiles(`./${language}/${id}.md`) as string).match(
    /(?<=\{\{).+?(?=\}\})/g
  ) ?? [];

const idsWhere = (
  articles: Article[],
  isWrong: (article: Article) => boolean
) => articles.filter(isWrong).map(({ id }) => id);

test('every route has an article', () => {
  const wanted = new Set(
    Object.values(routeTable).map(({ article }) => article)
  );
  expect([...wanted].filter((id) => !ids.includes(id))).toEqual([]);
});

test('every article has a topic, an order and a screen to open', () =>
  expect(
    idsWhere(
      articlesIn('en'),
      ({ topic, order, screen }) =>
        !topics.includes(topic) ||
        Number.isNaN(order) ||
        !(screen in routeTable)
    )
  ).toEqual([]));

describe.each(languageCodes)('the help in %s', (language) => {
  const articles = articlesIn(language);

  test('has every article and question', () => {
    const outline = (list: Article[]) =>
      list.map(({ id, questions }) => `${id}: ${questions.length} questions`);
    expect(outline(articles)).toEqual(outline(articlesIn('en')));
    expect(articles.length).toBeGreaterThanOrEqual(12);
    expect(
      articles.flatMap(({ questions }) => questions).length
    ).toBeGreaterThanOrEqual(20);
  });

  test('gives each article a summary, steps, keywords and a button', () =>
    expect(
      idsWhere(
        articles,
        ({ body, keywords, action }) =>
          body[0].kind !== 'paragraph' ||
          !body.some(({ kind }) => kind === 'steps') ||
          !keywords ||
          !action
      )
    ).toEqual([]));

  test('asks and answers each question', () =>
    expect(
      articles
        .flatMap(({ questions }) => questions)
        .filter(
          ({ title, answer }) => !title.endsWith('?') || answer.length === 0
        )
        .map(({ id }) => id)
    ).toEqual([]));

  test('links only to articles that exist', () =>
    expect(
      articles.flatMap((article) =>
        allLines(article)
          .flat()
          .flatMap((span) =>
            span.kind === 'link' && !ids.includes(span.articleId)
              ? `${article.id} → ${span.articleId}`
              : []
          )
      )
    ).toEqual([]));

  test('names buttons by keys that exist and need no values', () =>
    expect(
      articles.flatMap(({ id }) =>
        labelKeysIn(language, id)
          .filter((key) => !labels[key] || labels[key].includes('{{'))
          .map((key) => `${id} → ${key}`)
      )
    ).toEqual([]));

  test('shows no Markdown that was not understood', () =>
    expect(
      idsWhere(articles, (article) =>
        allLines(article).some((line) =>
          /^[#|]|[*`]|\{\{|\]\(/.test(textOf(line))
        )
      )
    ).toEqual([]));

  test('is written by the rules of its language', () => {
    const texts = articles.flatMap((article) =>
      [
        article.title,
        article.action,
        ...article.questions.map(({ title }) => title),
        ...allLines(article).map(textOf),
      ].map((text, line) => [`${article.id} ${line}`, text])
    );
    expect(writingFaults(language, Object.fromEntries(texts))).toEqual([]);
  });

  test('has the whole glossary, whose phrases address a stranger', () => {
    const idsIn = (code: Language) => glossaryIn(code).map(({ id }) => id);
    expect(idsIn(language)).toEqual(idsIn('en'));
    const glossary = textsInFile(`help/${language}/glossary.json`);
    expect(writingFaults(language, glossary, ['Sie for du'])).toEqual([]);
  });

  if (language !== 'en') {
    test('leaves no article in English', () =>
      expect(
        idsWhere(
          articles,
          ({ id, summary }) => summary === articleIn('en', id)?.summary
        )
      ).toEqual([]));
  }
});
