import { newId } from '@rafta/logic/ids';
import { addBooks, locateShelf, type NewBook } from '@rafta/logic/shelving';
import type { Edit } from '@rafta/types';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';

/** Gives the new book's id, or null if it was not saved. A shelf deleted meanwhile is Unplaced. */
export async function shelveNewBook(
  newBook: NewBook,
  shelfId: string | null,
  along: Edit[] = [],
): Promise<string | null> {
  const id = newId();
  const saved = await save((library) => [
    ...addBooks(library, [{ ...newBook, id }], locateShelf(library, shelfId) && shelfId),
    ...along,
  ]);
  if (saved) haptics.success();
  return saved ? id : null;
}

/** Saves a new book, and confirms it with a toast. */
export const saveNewBook: typeof shelveNewBook = async (newBook, ...rest) => {
  const id = await shelveNewBook(newBook, ...rest);
  if (id) showToast(i18n.t('bookForm:add.added', { title: newBook.title }), { tone: 'success' });
  return id;
};
