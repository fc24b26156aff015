import { readFileSync } from 'node:fs';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { OperatorError } from './settings.ts';

/** UTF-8, or what its byte order mark or XML declaration says. */
export function readOperatorFile(path: string): string {
  try {
    const bytes = readFileSync(path);
    return legacyHookDecode(
      bytes,
      getEncoding(bytes, { defaultEncoding: 'utf-8' })
    );
  } catch (error) {
    throw new OperatorError(
      `${path} cannot be read: ${(error as Error).message}`
    );
  }
}

export function parseJsonOf(path: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`${path} is not JSON: ${(error as Error).message}`);
  }
}
