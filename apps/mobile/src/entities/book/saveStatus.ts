import { changeStatus } from '@rafta/logic/reading';
import type { Revision } from '@rafta/logic/undo';
import type { BookStatus } from '@rafta/types';
import { i18n } from '@/i18n';
import { save, type EditPlan } from '@/state/save';
import { currentToday } from '@/state/today';
import { offerUndo } from '@/state/undo';
import { showFinished } from './finishing';

const statusEdits =
  (bookId: string, status: BookStatus): EditPlan =>
  (library) =>
    changeStatus(library, bookId, status, currentToday());

/** A finish has a sheet of its own, which offers the undo. */
export async function saveStatus(bookId: string, status: BookStatus): Promise<boolean> {
  const revisions: Revision[] = [];
  const saved = await save(statusEdits(bookId, status), revisions);
  if (status !== 'finished') offerUndo(i18n.t('book:statusChanged'), revisions);
  else if (revisions.length > 0) showFinished(bookId, revisions);
  return saved;
}

/** As a part of another action, so with no message. */
export const markAsReading = (bookId: string, revisions?: Revision[]): Promise<boolean> =>
  save(statusEdits(bookId, 'reading'), revisions);
