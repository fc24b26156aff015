import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export const frontend = join(__dirname, '../..');

/** Each text by its full key, such as `trips:editor.title`. */
export type Texts = Record<string, string>;

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

export const withoutPluralSuffix = (key: string) =>
  key.replace(PLURAL_SUFFIX, '');

function flatten(prefix: string, tree: object): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(`${prefix}${name}.`, value)
  );
}

export function textsInFile(path: string): Texts {
  const tree = JSON.parse(readFileSync(join(frontend, path), 'utf8'));
  return Object.fromEntries(flatten('', tree));
}

export function interfaceTexts(language: string): Texts {
  const folder = `src/shared/i18n/locales/${language}`;
  return Object.fromEntries(
    readdirSync(join(frontend, folder))
      .filter((name) => name.endsWith('.json'))
      .flatMap((name) =>
        flatten(`${basename(name, '.json')}:`, textsInFile(`${folder}/${name}`))
      )
  );
}
