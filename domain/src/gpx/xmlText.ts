const ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
]);
const ESCAPES = new Map([...ENTITIES].map(([name, c]) => [c, `&${name};`]));
const NOT_IN_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const MAX_CODE_POINT = 0x10ffff;

export function escapeXml(text: string): string {
  return text
    .replace(NOT_IN_XML, '')
    .replace(/[&<>]/g, (character) => ESCAPES.get(character)!);
}

/** Resolves XML's own references. An entity that the file defines stays as it is written. */
export function unescapeXml(text: string): string {
  return text.replace(/&(#?)(\w{1,8});/g, (written, hash, name: string) => {
    if (!hash) return ENTITIES.get(name) ?? written;
    const code = Number(`0${name}`);
    return code <= MAX_CODE_POINT ? String.fromCodePoint(code) : written;
  });
}
