import { type Block, type Span } from './article';

/** Gives the interface's text for `namespace:key`. */
export type LabelOf = (key: string) => string;

const INLINE = /(\{\{.+?\}\}|\*\*.+?\*\*|\[[^\]]+\]\([^)]+\))/;
const LABEL = /\{\{(.+?)\}\}/g;
const LINE = /^(## |> |- |\d+\. )?(.*)$/;

/** The `name: value` lines between the two `---`, and what follows them. */
export function splitHead(source: string) {
  const [, lines = '', ...rest] = source.split(/^---\r?$/m);
  const head: Partial<Record<string, string>> = {};
  for (const [, name, value] of lines.matchAll(/^(\w+)\s*:(.*)$/gm)) {
    head[name] = value.trim();
  }
  return { head, content: rest.join('').trim() };
}

export function parseSpans(line: string, labelOf: LabelOf): Span[] {
  const withLabels = (text: string) =>
    text.replace(LABEL, (_, key: string) => labelOf(key));
  return line
    .split(INLINE)
    .filter(Boolean)
    .map((part): Span => {
      if (!INLINE.test(part)) return { kind: 'plain', text: part };
      if (!part.startsWith('[')) {
        return { kind: 'strong', text: withLabels(part.replaceAll('**', '')) };
      }
      const [text, articleId] = part.slice(1, -1).split('](');
      return { kind: 'link', text: withLabels(text), articleId };
    });
}

export function parseBlocks(lines: string[], labelOf: LabelOf): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const [, marker, text] = LINE.exec(line.trim())!;
    if (text === '' || text === '>') continue;
    const spans = parseSpans(text, labelOf);
    if (!marker) blocks.push({ kind: 'paragraph', spans });
    else if (marker === '## ') blocks.push({ kind: 'heading', spans });
    else if (marker === '> ') blocks.push({ kind: 'example', spans });
    else {
      const kind = marker === '- ' ? 'bullets' : 'steps';
      const previous = blocks[blocks.length - 1];
      if (previous?.kind === kind) previous.items.push(spans);
      else blocks.push({ kind, items: [spans] });
    }
  }
  return blocks;
}
