import { hash, randomBytes, randomInt } from 'node:crypto';

/** Tokens and codes are random, so a plain hash cannot be reversed by guessing words. */
export function hashOf(secret: string): string {
  return hash('sha256', secret);
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newCode(alphabet: string, length: number): string {
  const sign = () => alphabet[randomInt(alphabet.length)];
  return Array.from({ length }, sign).join('');
}
