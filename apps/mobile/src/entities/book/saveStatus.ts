import { changeStatus, undoFinish } from '@rafta/logic/reading';
import type { BookStatus, Edit } from '@rafta/types';
import { save } from '@/state/save';
import { currentToday } from '@/state/today';
import { showFinished } from './finishing';

export async function saveStatus(bookId: string, status: BookStatus): Promise<boolean> {
  let undo: Edit[] = [];
  const saved = await save((library) => {
    const edits = changeStatus(library, bookId, status, currentToday());
    if (status === 'finished') undo = undoFinish(library, edits);
    return edits;
  });
  if (saved && undo.length > 0) showFinished(bookId, undo);
  return saved;
}
