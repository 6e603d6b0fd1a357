import { derivedId as id } from '../../src/ids';
import { orderedBooks } from '../../src/shelving';
import { libraryOf } from '../../src/sync';

export const put = (entity, name, set) => ({ entity, entityId: id(name), set });

export const bookcaseWith = (name, rows) => [
  put('bookcase', name, { roomId: id('salon'), name }),
  ...rows.flatMap((books, order) => [
    put('shelf', `${name}${order}`, { bookcaseId: id(name), order }),
    ...[...books].map((book, shelfOrder) =>
      put('book', `${name}${order}/${shelfOrder}`, {
        ...(typeof book === 'string' ? { title: book } : book),
        shelfId: id(`${name}${order}`),
        shelfOrder,
      }),
    ),
  ]),
];

/** The bookcase "oak", with shelves "oak0"… and books "oak0/0"… A row may be a string of titles. */
export const shelved = (...rows) =>
  libraryOf([put('room', 'salon', { name: 'Salon' }), ...bookcaseWith('oak', rows)]);

export const titlesOn = (library, ...shelves) =>
  shelves.map((shelf) =>
    orderedBooks(library, id(shelf))
      .map(({ title }) => title)
      .join(''),
  );

export const lend = (bookId) =>
  put('loan', `loan/${bookId}`, { bookId, borrowerName: 'Ece', lentAt: '2027-01-02' });

export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
