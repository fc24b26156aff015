import { FALLBACK_LANGUAGE, i18n, type Language } from '@/shared/i18n';
import type { RouteName } from '@/shared/navigation/routeTable';

import { type Article, linesOf, textOf, type Topic, topics } from './article';
import { contentFiles } from './contentFiles';
import { type LabelOf, parseBlocks, parseSpans, splitHead } from './markdown';

const sourceOf = (language: Language, id: string) =>
  splitHead(contentFiles(`./${language}/${id}.md`) as string);

export function articleIds(language: Language): string[] {
  const name = new RegExp(`^\\./${language}/(.+)\\.md$`);
  return contentFiles.keys().flatMap((path) => name.exec(path)?.[1] ?? []);
}

function readArticle(language: Language, id: string): Article {
  const labelOf = i18n.getFixedT(language) as LabelOf;
  const { head, content } = sourceOf(language, id);
  const placement = sourceOf(FALLBACK_LANGUAGE, id).head;
  const [main, ...questions] = content
    .replace(/^# /, '')
    .split(/^### /m)
    .map((section) => {
      const [title, ...lines] = section.split(/\r?\n/);
      return {
        title: textOf(parseSpans(title, labelOf)),
        blocks: parseBlocks(lines, labelOf),
      };
    });
  return {
    id,
    topic: placement.topic as Topic,
    order: Number(placement.order),
    screen: placement.screen as RouteName,
    action: head.action ?? '',
    keywords: head.keywords ?? '',
    title: main.title,
    summary: textOf(linesOf(main.blocks)[0]),
    body: main.blocks,
    questions: questions.map(({ title, blocks }, index) => ({
      id: `${id}-${index + 1}`,
      articleId: id,
      title,
      answer: blocks,
    })),
  };
}

const parsed = new Map<string, Article>();

export function articleIn(language: Language, id: string): Article | undefined {
  const key = `${language}/${id}`;
  if (!parsed.has(key) && articleIds(language).includes(id)) {
    parsed.set(key, readArticle(language, id));
  }
  return parsed.get(key);
}

/** In reading order: by topic, then by each article's `order`. */
export function articlesIn(language: Language): Article[] {
  return articleIds(language)
    .flatMap((id) => articleIn(language, id) ?? [])
    .sort(
      (a, b) =>
        topics.indexOf(a.topic) - topics.indexOf(b.topic) || a.order - b.order
    );
}

export function articlesByTopic(articles: Article[]) {
  return topics
    .map((topic) => ({
      topic,
      articles: articles.filter((article) => article.topic === topic),
    }))
    .filter((group) => group.articles.length > 0);
}
