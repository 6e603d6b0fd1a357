import type { Library } from '@rafta/logic/sync';
import { purge, restore, trashedOwners, type TrashItem } from '@rafta/logic/trash';
import type { Revision } from '@rafta/logic/undo';
import type { Edit } from '@rafta/types';
import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/i18n';
import { currentLibrary, holdRedraws } from '@/state/records';
import { EDITS_PER_SAVE, save } from '@/state/save';
import { showToast } from '@/state/toasts';
import { currentToday } from '@/state/today';
import { offerUndo } from '@/state/undo';
import { useItemText } from './useItemText';

/** A trash may hold a whole import, which one save would freeze the screen for. */
async function saveInBatches(
  items: readonly TrashItem[],
  plan: (library: Library, batch: TrashItem[]) => Edit[],
  revisions?: Revision[],
): Promise<boolean> {
  const redraw = holdRedraws();
  let saved = true;
  for (const batch of chunk(items, EDITS_PER_SAVE)) {
    saved &&= await save((library) => plan(library, batch), revisions);
  }
  redraw();
  return saved;
}

export async function restoreItems(items: readonly TrashItem[], message: string): Promise<void> {
  const { zone } = currentToday();
  const revisions: Revision[] = [];
  if (await saveInBatches(items, (library, batch) => restore(library, batch, zone), revisions)) {
    offerUndo(message, revisions);
  }
}

export async function purgeItems(items: readonly TrashItem[]): Promise<void> {
  const { zone } = currentToday();
  const saved = await saveInBatches(items, (library, batch) =>
    purge(library.model, library, batch, { now: Date.now(), zone }),
  );
  if (saved) showToast(i18n.t('trash:purge.done'));
}

/** Restores one item, and says so if what it belongs to came back too. */
export function useRestore(): (item: TrashItem) => Promise<void> {
  const { t } = useTranslation('trash');
  const { titleOf } = useItemText();
  return (item) => {
    const owner = trashedOwners(currentLibrary(), item).at(-1);
    const message = owner
      ? t('restore.doneWithOwner', { title: titleOf(owner) })
      : t('restore.done');
    return restoreItems([item], message);
  };
}
