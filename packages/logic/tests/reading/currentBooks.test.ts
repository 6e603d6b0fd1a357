import { BOOK_STATUSES } from '@rafta/types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newId } from '../../src/ids';
import { currentBooks } from '../../src/reading';
import { libraryOf } from '../../src/sync';

const book = (title, status = 'reading') => ({
  entity: 'book',
  entityId: newId(),
  set: { title, status },
});

test('the book last taken up comes first, and untouched ones follow as they were added', () => {
  const books = ['Huzur', 'Yaban', 'Murtaza'].map((title) => book(title));
  const library = libraryOf([
    ...books,
    { entity: 'read', entityId: newId(), set: { bookId: books[2].entityId } },
  ]);
  currentBooks(library);
  library.edit([{ ...books[0], set: { currentPage: 5 } }]);
  expect(currentBooks(library).map(({ title }) => title)).toEqual(['Murtaza', 'Huzur', 'Yaban']);
});

test('after any edits, they are exactly the books whose status is reading', () => {
  const step = fc.tuple(fc.nat(2), fc.nat(), fc.constantFrom(...BOOK_STATUSES), fc.boolean());
  fc.assert(
    fc.property(fc.array(step, { minLength: 20 }), (steps) => {
      const library = libraryOf();
      for (const [kind, choice, status, looks] of steps) {
        const entityId = library.rows('book')[choice % library.count('book')]?.id;
        const change = kind === 1 ? { set: { status } } : { delete: true };
        library.edit([
          entityId && kind > 0 ? { entity: 'book', entityId, ...change } : book('A', status),
          book('B', status),
        ]);
        if (!looks) continue;
        expect(currentBooks(library)).toEqual(
          library.rows('book').filter((row) => row.status === 'reading'),
        );
      }
    }),
    { seed: 11 },
  );
});
