import { vi } from 'vitest';
import { markFault } from '../../src/server/platform/db/faults';
import { edit } from '../sync/support';

/** About 20 KB each. */
export const longNotes = (book, count, word = 'a') =>
  Array.from({ length: count }, () =>
    edit('note', { bookId: book.entityId, text: word.padEnd(20_000, 'a') }),
  );

/** Makes the database fail from its nth transaction on, as if the server had died there. */
export function failFromTransaction({ context: { db } }, nth) {
  const { transaction } = db;
  const spy = vi
    .spyOn(db, 'transaction')
    .mockImplementation((work) =>
      spy.mock.calls.length < nth
        ? transaction(work)
        : Promise.reject(markFault(undefined, 'unavailable')),
    );
  return () => spy.mockRestore();
}
