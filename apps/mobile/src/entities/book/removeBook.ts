import { trash } from '@rafta/logic/trash';
import type { Revision } from '@rafta/logic/undo';
import { i18n } from '@/i18n';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import { offerUndo } from '@/state/undo';

/** Moves a book to Recently deleted, with all that belongs to it. Its PDF file cannot return. */
export async function removeBook(bookId: string): Promise<boolean> {
  const hadPdf = currentLibrary().count('pdfPosition', bookId) > 0;
  const revisions: Revision[] = [];
  const saved = await save((library) => trash(library, 'book', bookId), revisions);
  offerUndo(i18n.t('book:deleted'), revisions, {
    undoneMessage: hadPdf ? i18n.t('book:backWithoutPdf') : undefined,
  });
  return saved;
}
