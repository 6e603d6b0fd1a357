import { booksNaming, renameIn, renameElsewhere, type Renaming } from '@rafta/logic/collection';
import type { Book, Edit } from '@rafta/types';
import { uniq } from 'es-toolkit';
import { saveBulkEdit } from '@/entities/selection/saveBulkEdit';
import { useNavigation } from '@/lib/navigation';
import { currentLocks } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import type { EditPlan } from '@/state/save';

type EditBooks = (
  books: readonly Book[],
  edit: (book: Book) => Edit[],
  last?: EditPlan,
) => Promise<boolean>;

/** Edits any number of books with one undo. If one of them is locked, it shows the plans instead. */
export function useEditBooks(): EditBooks {
  const navigation = useNavigation();
  return async (books, edit, last) => {
    const ids = books.filter((book) => edit(book).length > 0).map(({ id }) => id);
    if (ids.some(currentLocks())) {
      navigation.navigate('Paywall');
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
