import { planBulkEdit, type BulkEdit } from '@rafta/logic/bulk';
import type { Revision } from '@rafta/logic/undo';
import type { Book } from '@rafta/types';
import { chunk, compact } from 'es-toolkit';
import { i18n } from '@/i18n';
import { holdRedraws } from '@/state/records';
import { EDITS_PER_SAVE, save, type EditPlan } from '@/state/save';
import { showToast } from '@/state/toasts';
import { offerUndo } from '@/state/undo';

/** What every sheet that acts on the selected books is given. */
export interface BulkSheetProps {
  books: readonly Book[];
  visible: boolean;
  onClose: () => void;
}

interface Options {
  outcome?: 'changed' | 'lent' | 'deleted' | 'handed';
  undoneMessage?: string;
  /** Saved after the books, and undone with them. */
  last?: EditPlan;
}

/** Edits any number of books with one undo, and says how many. False if a save failed. */
export async function saveBulkEdit(
  books: readonly Book[],
  edit: BulkEdit,
  { outcome = 'changed', undoneMessage, last }: Options = {},
): Promise<boolean> {
  const revisions: Revision[] = [];
  let [count, leftOut, notOwn, unsaved] = [0, 0, 0, books.length];
  const redraw = holdRedraws();
  for (const batch of chunk(books, EDITS_PER_SAVE)) {
    let counts = { changed: 0, leftOut: 0, notOwn: 0 };
    const ids = batch.map(({ id }) => id);
    const saved = await save((library) => {
      const plan = planBulkEdit(library, ids, edit);
      counts = plan;
      return plan.edits;
    }, revisions);
    if (!saved) break;
    count += counts.changed;
    leftOut += counts.leftOut;
    notOwn += counts.notOwn;
    unsaved -= batch.length;
  }
  const isWhole = unsaved === 0 && (!last || (await save(last, revisions)));
  redraw();

  const skipped = leftOut + unsaved;
  const parts = compact([
    count > 0 && i18n.t(`selection:done.${outcome}`, { count }),
    skipped > 0 && i18n.t('selection:done.leftOut', { count: skipped }),
    notOwn > 0 && i18n.t('selection:done.notOwn', { count: notOwn }),
  ]);
  const message = parts.join(', ');
  // Only its new owner can give a book back.
  if (count > 0 && outcome === 'handed') showToast(message, { tone: 'success' });
  else if (count > 0) offerUndo(message, revisions, { undoneMessage });
  else if (isWhole) showToast(message || i18n.t('selection:done.nothing'));
  return isWhole;
}
