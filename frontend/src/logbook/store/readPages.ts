import type { Bucket } from './buckets';
import type { Journal } from './journal';
import { pageKey } from './pages';

/** Each bucket's stored values. Pages are numbered without gaps, so the first missing one ends it. */
export async function readPages(
  journal: Journal,
  buckets: readonly Bucket[]
): Promise<string[][]> {
  const texts = buckets.map((): string[] => []);
  let unfinished = buckets.map((_, index) => index);
  for (let width = 2; unfinished.length > 0; width *= 4) {
    const values = await journal.getMany(
      unfinished.flatMap((index) =>
        Array.from({ length: width }, (_, offset) =>
          pageKey(buckets[index].key, texts[index].length + offset)
        )
      )
    );
    unfinished = unfinished.filter((index, position) => {
      const own = values.slice(position * width, (position + 1) * width);
      const found = own.slice(
        0,
        own.findLastIndex((text) => text !== null) + 1
      );
      // A page that vanished from the middle reads as damaged, and hides no later one.
      texts[index].push(...found.map((text) => text ?? ''));
      return found.length === width;
    });
  }
  return texts;
}
