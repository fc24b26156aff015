import fc from 'fast-check';

import { decodePage, editPages } from './pages';

const edit = fc.record({
  id: fc.integer({ min: 0, max: 30 }).map(String),
  size: fc.option(fc.constantFrom(10, 5000, 15_000, 40_000)),
});

test('stored pages always hold exactly the rows that were put and not dropped', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(edit, { maxLength: 12 }), { maxLength: 10 }),
      async (steps) => {
        const expected = new Map();
        const stored = new Map();
        let pages = [];
        for (const step of steps) {
          const edits = new Map(
            step.map(({ id, size }) => [
              id,
              size && { record: { id, text: 'x'.repeat(size) } },
            ])
          );
          const writes = new Map();
          pages = await editPages('bucket', pages, edits, writes);
          edits.forEach((row, id) =>
            row ? expected.set(id, row) : expected.delete(id)
          );
          writes.forEach((text, key) =>
            text ? stored.set(key, text) : stored.delete(key)
          );
        }
        expect(stored.size).toBe(pages.length);
        const rows = pages.flatMap((_, page) =>
          decodePage(stored.get(`bucket/${page}`))
        );
        expect(rows).toHaveLength(expected.size);
        expect(new Map(rows.map((row) => [row.record.id, row]))).toEqual(
          expected
        );
      }
    ),
    { seed: 1, numRuns: 150 }
  );
});
