import { spellingsOf } from '@camper/domain/text';
import MiniSearch from 'minisearch';

import { type Language, languageCodes } from '@/shared/i18n';

import {
  type Article,
  type Block,
  linesOf,
  type Question,
  type Span,
  textOf,
} from './article';
import { type GlossaryEntry, glossaryIn } from './glossary';
import { excerpt, highlight } from './highlight';
import { articlesIn } from './library';
import { stemmerFor, wordsOf } from './words';

export type Finding =
  | { kind: 'article'; article: Article }
  | { kind: 'question'; question: Question }
  | { kind: 'glossary'; entry: GlossaryEntry };

export type Hit = Finding & { id: string; title: Span[]; excerpt: Span[] };

export type HelpSearch = (query: string) => Hit[];

interface Page {
  id: string;
  finding: Finding;
  title: string;
  keywords: string;
  lines: string[];
}

const MAX_QUERY_LENGTH = 120;
const MAX_HITS = 12;
const PAGES_PER_TASK = 8;
/** A hit that scores less than this share of the best one is noise. */
const MIN_SHARE_OF_BEST = 0.12;

const weights = { article: 1, question: 0.7, glossary: 0.3 };

const plainLines = (blocks: Block[]) => linesOf(blocks).map(textOf);

function articlePages(article: Article): Page[] {
  const { id, title, keywords, body, questions } = article;
  return [
    {
      id,
      finding: { kind: 'article', article },
      title,
      keywords,
      lines: plainLines(body),
    },
    ...questions.map((question): Page => ({
      id: question.id,
      finding: { kind: 'question', question },
      title: question.title,
      keywords: '',
      lines: plainLines(question.answer),
    })),
  ];
}

/** A term is also found by its foreign names, as read on a sign or a bill. */
function glossaryPages(language: Language): Page[] {
  const terms = languageCodes
    .flatMap(glossaryIn)
    .filter(({ kind }) => kind === 'term');
  return glossaryIn(language).map((entry) => {
    const names = terms.filter(({ id }) => id === entry.id);
    const allNames = names.map(({ text }) => text).join(' · ');
    return {
      id: entry.id,
      finding: { kind: 'glossary', entry },
      title: entry.text,
      keywords: [allNames, ...names.map(({ keywords }) => keywords)].join(' '),
      lines: entry.meaning ? [entry.meaning, allNames] : [],
    };
  });
}

async function buildSearch(language: Language): Promise<HelpSearch> {
  const stem = stemmerFor(language);
  const pages = [
    ...articlesIn(language).flatMap(articlePages),
    ...glossaryPages(language),
  ];
  const pagesById = new Map(pages.map((page) => [page.id, page]));
  const pageOf = (id: string) => pagesById.get(id)!;
  const stemsOf = (word: string) =>
    spellingsOf(word).flatMap((spelling) => stem(spelling) ?? []);

  const index = new MiniSearch<Page>({
    fields: ['title', 'keywords', 'lines'],
    tokenize: wordsOf,
    processTerm: stemsOf,
    searchOptions: {
      processTerm: stem,
      boost: { title: 3, keywords: 3 },
      boostDocument: (id) => weights[pageOf(id).finding.kind],
      prefix: true,
      // Two swapped letters are two edits, which only a long word can bear.
      fuzzy: (term) => (term.length >= 6 ? 2 : term.length >= 4 ? 1 : false),
      weights: { prefix: 0.4, fuzzy: 0.15 },
    },
  });
  await index.addAllAsync(pages, { chunkSize: PAGES_PER_TASK });

  return (query) =>
    index
      .search(query.slice(0, MAX_QUERY_LENGTH))
      .slice(0, MAX_HITS)
      .filter(({ score }, _, [best]) => score >= best.score * MIN_SHARE_OF_BEST)
      .map(({ id, terms }) => {
        const { finding, title, lines } = pageOf(id);
        const isMatch = (word: string) =>
          stemsOf(word).some((found) => terms.includes(found));
        return {
          ...finding,
          id,
          title: highlight(title, isMatch),
          excerpt: excerpt(lines, isMatch),
        };
      });
}

const searches = new Map<Language, Promise<HelpSearch>>();

/** Builds the language's index on first use, a few pages a task. */
export function searchIn(language: Language): Promise<HelpSearch> {
  if (!searches.has(language)) searches.set(language, buildSearch(language));
  return searches.get(language)!;
}
