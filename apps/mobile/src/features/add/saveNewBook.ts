import { fulfilWishes } from '@rafta/logic/collection';
import { newId } from '@rafta/logic/ids';
import { addBooks, locateShelf, type NewBook } from '@rafta/logic/shelving';
import type { Revision } from '@rafta/logic/undo';
import type { Edit } from '@rafta/types';
import { unionBy } from 'es-toolkit';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';
import { offerUndo } from '@/state/undo';

/** The reader's own books store no owner. */
export const ownedBy = (ownerId: string | null, book: NewBook): NewBook =>
  ownerId ? { ...book, ownerId } : book;

/** Gives the new book's id, or null if it was not saved. A shelf deleted meanwhile is Unplaced. */
export async function shelveNewBook(
  newBook: NewBook,
  shelfId: string | null,
  along: Edit[] = [],
  revisions?: Revision[],
): Promise<string | null> {
  const id = newId();
  const saved = await save(
    (library) => [
      ...addBooks(library, [{ ...newBook, id }], locateShelf(library, shelfId) && shelfId),
      ...along,
    ],
    revisions,
  );
  if (saved) haptics.success();
  return saved ? id : null;
}

/** Saves a new book, takes it off the wish list, and confirms it with a toast. */
export async function saveNewBook(
  newBook: NewBook,
  shelfId: string | null,
  along: Edit[] = [],
): Promise<string | null> {
  const { book, edits } = fulfilWishes(currentLibrary(), newBook);
  const { title } = book;
  const revisions: Revision[] = [];
  const others = unionBy(along, edits, ({ entityId }) => entityId);
  const id = await shelveNewBook(book, shelfId, others, revisions);
  if (id && edits.length > 0) offerUndo(i18n.t('verdict:fulfilled', { title }), revisions);
  else if (id) showToast(i18n.t('bookForm:add.added', { title }), { tone: 'success' });
  return id;
}
