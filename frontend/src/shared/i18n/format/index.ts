import type { Conventions } from '../conventions';
import { dateFormats } from './dates';
import { measureFormats } from './measures';
import { nameFormats } from './names';
import { numberFormats } from './numbers';

export type { DayStyle } from './dates';

export function createFormat(conventions: Conventions) {
  const numbers = numberFormats(conventions);
  return {
    ...conventions,
    ...numbers,
    ...dateFormats(conventions),
    ...measureFormats(conventions, numbers),
    ...nameFormats(conventions),
  };
}

export type Format = ReturnType<typeof createFormat>;
