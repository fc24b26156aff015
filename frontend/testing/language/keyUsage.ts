import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

import { frontend } from './texts';

interface Source {
  literals: Set<string>;
  /** `kind.${kind}` stands for every key that it can make. */
  templates: RegExp[];
  /** It asks for the default namespace. */
  usesCommon: boolean;
  /** It has no `t` of its own, as a table of keys or codes. */
  isUnbound: boolean;
}

function readSource(path: string): Source {
  const code = readFileSync(path, 'utf8');
  const source: Source = {
    literals: new Set(),
    templates: [],
    usesCommon: /useTranslation\(\)|i18n\.t\(/.test(code),
    isUnbound: !code.includes('useTranslation('),
  };
  function visit(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) source.literals.add(node.text);
    if (ts.isTemplateExpression(node)) {
      const parts = [node.head, ...node.templateSpans.map((s) => s.literal)];
      const pattern = parts.map(({ text }) => text).join('*');
      if (/^[\w.:*-]+$/.test(pattern) && /[a-z]/i.test(pattern)) {
        const escaped = pattern.replaceAll('.', '\\.');
        source.templates.push(
          new RegExp(`^${escaped.replaceAll('*', '[\\w.-]+')}$`)
        );
      }
    }
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(path, code, ts.ScriptTarget.Latest));
  return source;
}

const names = ({ literals, templates }: Source, key: string) =>
  literals.has(key) || templates.some((template) => template.test(key));

/** The `namespace:key`s that no string in the product's code can stand for. */
export function unusedKeys(keys: string[]): string[] {
  const sources = ['src', '../domain/src']
    .map((folder) => join(frontend, folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
        .map((name) => readSource(join(folder, name)))
    );
  return keys.filter((fullKey) => {
    const [namespace, key] = fullKey.split(':');
    const reaches = (source: Source) =>
      source.isUnbound ||
      source.literals.has(namespace) ||
      (namespace === 'common' && source.usesCommon);
    return !sources.some(
      (source) =>
        names(source, fullKey) || (reaches(source) && names(source, key))
    );
  });
}
