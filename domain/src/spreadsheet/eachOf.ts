import type { Work } from '../slices/index.ts';

const ITEMS_PER_STEP = 16;

/** Visits each item, reporting progress between the two given fractions. */
export function* eachOf<T>(
  items: readonly T[],
  visit: (item: T, index: number) => void,
  [from, to] = [0, 1]
): Work<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index], index);
    if (index % ITEMS_PER_STEP === 0)
      yield from + ((to - from) * index) / items.length;
  }
}
