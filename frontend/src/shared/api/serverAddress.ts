import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ });

/** A typed address as requests use it, or `undefined` where it is none. Without a scheme it is https. */
export function readServerAddress(typed: string): string | undefined {
  const text = typed.trim();
  const full = text.includes('://') ? text : `https://${text}`;
  // A name and password, a query or a fragment would not survive a path being added.
  if (/[\s@?#\\]/.test(full) || !address.safeParse(full).success)
    return undefined;
  const { origin, pathname } = new URL(full);
  return origin + pathname.replace(/\/+$/, '');
}
