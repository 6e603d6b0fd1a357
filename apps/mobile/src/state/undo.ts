import { planUndo, undoEdits, type Revision, type UndoPlan } from '@rafta/logic/undo';
import { chunk } from 'es-toolkit';
import { i18n } from '@/i18n';
import { runTask } from '@/lib/scheduler';
import { activeReplica } from './activeReplica';
import { EDITS_PER_SAVE, save, type EditPlan } from './save';
import { showToast } from './toasts';

interface UndoOptions {
  /** What to say in place of "Undone". */
  undoneMessage?: string;
  onProgress?: (fraction: number) => void;
  /** Takes back what the action did outside the records. False, after telling the reader, if it failed. */
  undoSideEffect?: () => Promise<boolean>;
}

/** Saves a planned undo, and tells the reader how it went. False if it stopped early. */
export async function applyUndo(
  { steps, kept }: UndoPlan,
  { undoneMessage = i18n.t('common:undone.all'), onProgress }: UndoOptions = {},
): Promise<boolean> {
  const replica = activeReplica();
  const batches = chunk(steps, EDITS_PER_SAVE);
  let isWhole = kept.length === 0;
  for (const [index, batch] of batches.entries()) {
    if (activeReplica() !== replica) return false;
    const saved = await save((library) => {
      const edits = undoEdits(library, batch);
      isWhole &&= edits.length === batch.length;
      return edits;
    });
    if (!saved) return false;
    onProgress?.((index + 1) / batches.length);
  }
  if (isWhole) showToast(undoneMessage);
  else
    showToast(i18n.t(`common:undone.${steps.length > 0 ? 'part' : 'none'}`), { tone: 'warning' });
  return true;
}

/** Takes back the saves that gave these revisions, except what has changed since. */
export async function undo(
  revisions: readonly Revision[],
  options?: UndoOptions,
): Promise<boolean> {
  const replica = activeReplica();
  if (!replica || (await options?.undoSideEffect?.()) === false) return false;
  await replica.idle();
  return applyUndo(await runTask(planUndo(replica.library, revisions)), options);
}

/**
 * Says what was done, with a button that undoes it. Says nothing if nothing changed. An action with
 * an effect outside the records gives `undoSideEffect`, or else an `undoneMessage` that names it.
 */
export function offerUndo(
  message: string,
  revisions: readonly Revision[],
  options: UndoOptions = {},
): void {
  if (revisions.length === 0 && !options.undoSideEffect) return;
  const action = {
    label: i18n.t('common:undo'),
    onPress: () => void undo(revisions, options),
  };
  showToast(message, { tone: 'success', action });
}

/** `save`, for a reader's own action. */
export async function saveWithUndo(message: string, plan: EditPlan): Promise<boolean> {
  const revisions: Revision[] = [];
  const saved = await save(plan, revisions);
  offerUndo(message, revisions);
  return saved;
}

/** `saveWithUndo` in the words that every edit and every move share. */
export const saveEdit = (plan: EditPlan): Promise<boolean> =>
  saveWithUndo(i18n.t('common:edited'), plan);

export const saveMove = (plan: EditPlan): Promise<boolean> =>
  saveWithUndo(i18n.t('common:moved'), plan);
