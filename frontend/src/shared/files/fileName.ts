import type { OutgoingFile } from './types';

// At four bytes a character, this stays under the usual limit of 255 bytes.
const MAX_CHARACTERS = 60;

export function fileName({ title, format }: OutgoingFile): string {
  const safe = title
    .replace(/[\u0000-\u001f/\\:*?"<>|%#\s]+/g, ' ')
    .replace(/^[. ]+/, '');
  const base = [...safe].slice(0, MAX_CHARACTERS).join('').trim();
  return `${base || format}.${format}`;
}
