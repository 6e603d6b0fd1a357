import { booksNaming, renameIn, renameElsewhere, type Renaming } from '@rafta/logic/collection';
import type { Revision } from '@rafta/logic/undo';
import type { Book, Edit } from '@rafta/types';
import { chunk, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@/lib/navigation';
import { currentLocks } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { EDITS_PER_SAVE, save, type EditPlan } from '@/state/save';
import { offerUndo } from '@/state/undo';

type EditBooks = (
  books: readonly Book[],
  edit: (book: Book) => Edit[],
  last?: EditPlan,
) => Promise<boolean>;

/** Edits any number of books with one undo. If one of them is locked, it shows the plans instead. */
export function useEditBooks(): EditBooks {
  const { t } = useTranslation('names');
  const navigation = useNavigation();
  return async (books, edit, last) => {
    const ids = books.filter((book) => edit(book).length > 0).map(({ id }) => id);
    if (ids.some(currentLocks())) {
      navigation.navigate('Paywall');
      return false;
    }
    const revisions: Revision[] = [];
    let count = 0;
    for (const batch of chunk(ids, EDITS_PER_SAVE)) {
      const plan: EditPlan = (library) =>
        batch.flatMap((id) => library.row('book', id) ?? []).flatMap(edit);
      if (!(await save(plan, revisions))) break;
      count += batch.length;
    }
    const isWhole = count === ids.length && (!last || (await save(last, revisions)));
    offerUndo(t(isWhole ? 'changed' : 'partlyChanged', { count }), revisions);
    return isWhole;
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
