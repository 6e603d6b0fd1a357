import { booksNaming, renameIn, renameElsewhere, type Renaming } from '@rafta/logic/collection';
import type { Book, Edit } from '@rafta/types';
import { uniq } from 'es-toolkit';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { saveBulkEdit } from '@/entities/selection/saveBulkEdit';
import { currentLocks } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import type { EditPlan } from '@/state/save';

type EditBooks = (
  books: readonly Book[],
  edit: (book: Book) => Edit[],
  last?: EditPlan,
) => Promise<boolean>;

/** Edits any number of books with one undo. If one of them is locked, it says so instead. */
export function useEditBooks(): EditBooks {
  const explainLock = useExplainLock();
  return async (books, edit, last) => {
    const ids = books.filter((book) => edit(book).length > 0).map(({ id }) => id);
    const lockedId = ids.find(currentLocks());
    if (lockedId) {
      explainLock(lockedId);
      return false;
    }
    return saveBulkEdit(books, (_, book) => edit(book), { last });
  };
}

export function useRename(): (renaming: Renaming) => Promise<boolean> {
  const editBooks = useEditBooks();
  return (renaming) => {
    const books = currentLibrary().rows('book');
    return editBooks(
      uniq(renaming.from.flatMap((name) => booksNaming(books, renaming.field, name))),
      (book) => renameIn(book, renaming),
      (library) => renameElsewhere(library, renaming),
    );
  };
}
