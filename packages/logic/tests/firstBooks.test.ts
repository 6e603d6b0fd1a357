import fc from 'fast-check';
import { expect, test } from 'vitest';
import { earliestBooks } from '../src/plans';
import { MemoryLibrary } from '../src/sync';

test('a library knows its first books through additions, new dates and deletions', () => {
  const write = fc.record({ book: fc.nat(9), day: fc.option(fc.integer({ min: 1, max: 9 })) });
  fc.assert(
    fc.property(fc.array(write, { maxLength: 40, size: 'max' }), (writes) => {
      const library = new MemoryLibrary();
      for (const { book, day } of writes) {
        const key = { entity: 'book', id: String(book) } as const;
        const fields = { addedAt: `2025-01-0${day}T00:00:00.000Z` };
        library.merge([{ ...key, record: day ? { ...key, fields, stamps: {} } : undefined }]);
        expect(library.firstBooks(5)).toEqual(earliestBooks(library.rows('book'), 5));
      }
    }),
    { seed: 1 },
  );
});
