import { changeStatus, type StatusAnswer } from '@rafta/logic/reading';
import type { Revision } from '@rafta/logic/undo';
import type { Book, BookStatus } from '@rafta/types';
import { i18n } from '@/i18n';
import { save } from '@/state/save';
import { currentToday } from '@/state/today';
import { offerUndo } from '@/state/undo';
import { showFinished } from './finishing';
import { askAboutStatus } from './statusQuestion';

/** A finish has a sheet of its own, which offers the undo. */
export async function saveStatus(
  bookId: string,
  status: BookStatus,
  answer?: StatusAnswer,
): Promise<boolean> {
  const revisions: Revision[] = [];
  const saved = await save(
    (library) => changeStatus(library, bookId, status, currentToday(), answer),
    revisions,
  );
  if (status !== 'finished') offerUndo(i18n.t('book:statusChanged'), revisions);
  else if (revisions.length > 0) showFinished(bookId, revisions);
  return saved;
}

/** `saveStatus` for a control that does not itself say whether the change takes back a mistake. */
export function chooseStatus(book: Book, status: BookStatus): void {
  const change = (answer: StatusAnswer): void => void saveStatus(book.id, status, answer);
  if (!askAboutStatus(book, status, change)) change('correction');
}
