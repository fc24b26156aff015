import type { RouteName } from '@/shared/navigation/routeTable';

export const topics = [
  'start',
  'trips',
  'accommodations',
  'money',
  'routes',
  'sharing',
  'app',
] as const;
export type Topic = (typeof topics)[number];

export type Span =
  | { kind: 'plain' | 'strong' | 'match'; text: string }
  | { kind: 'link'; text: string; articleId: string };

export type Block =
  | { kind: 'heading' | 'paragraph' | 'example'; spans: Span[] }
  | { kind: 'steps' | 'bullets'; items: Span[][] };

export interface Question {
  id: string;
  articleId: string;
  title: string;
  answer: Block[];
}

export interface Article {
  id: string;
  topic: Topic;
  order: number;
  screen: RouteName;
  action: string;
  keywords: string;
  title: string;
  summary: string;
  body: Block[];
  questions: Question[];
}

export const textOf = (spans: Span[]) => spans.map(({ text }) => text).join('');

/** Each paragraph, heading and list item by itself. */
export const linesOf = (blocks: Block[]): Span[][] =>
  blocks.flatMap((block) => ('items' in block ? block.items : [block.spans]));
