import { fillWish, wishFromShare, type Shared, type Wish } from '@rafta/logic/add';
import type { Edit } from '@rafta/types';
import { readShopPage } from '@rafta/types/endpoints/wishes';
import { call } from '@/api/client';
import { onForeground } from '@/device/foreground';
import { readShares, removeShare } from '@/device/shareInbox';
import { i18n } from '@/i18n';
import { errorCode } from '@/i18n/errors';
import { onAbort } from '@/lib/abort';
import { queueRows, startRequestQueue } from '@/state/requestQueue';
import { accountStorage } from '@/state/storage';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';

const MAX_TRIES_PER_SHOP = 3;

const markupKey = (wishId: string): string => `shared-page/${wishId}`;

/** False, after telling the reader, if the share could not be saved. */
export async function saveShare(share: Shared, first?: (edit: Edit) => unknown): Promise<boolean> {
  const edit = wishFromShare(currentLibrary(), share);
  if (!edit) return true;
  await first?.(edit);
  const saved = await save(() => [edit]);
  if (saved) showToast(i18n.t('wishes:saved'), { tone: 'success' });
  return saved;
}

/** Moves shares from the device's inbox to this account's list, and has their pages read. */
export function receiveWishes(signal: AbortSignal, userId: string): void {
  const { withStorage } = accountStorage(userId);

  const drain = startRequestQueue(signal, async () => {
    for (const { html, ...share } of await readShares()) {
      if (signal.aborted) return;
      const saved = await saveShare(
        share,
        ({ entityId }) => html && withStorage((disk) => disk.setItem(markupKey(entityId), html)),
      );
      if (saved) await removeShare(share.id);
    }
  });
  drain('inbox');
  onAbort(
    signal,
    onForeground(() => drain('inbox')),
  );

  async function readPage(wish: Wish, failures: number): Promise<void> {
    const html = (await withStorage((disk) => disk.getItem(markupKey(wish.id)))) ?? undefined;
    const page = await call(readShopPage, { body: { url: wish.url, html } }, { signal }).catch(
      (error: unknown) => {
        const code = errorCode(error);
        const isDown = code === 'site_unavailable' && failures + 1 >= MAX_TRIES_PER_SHOP;
        if (isDown || code === 'link_refused' || code === 'page_unreadable') return null;
        throw error;
      },
    );
    if (await save((library) => fillWish(library, wish, page)))
      await withStorage((disk) => disk.removeItem(markupKey(wish.id)));
  }
  queueRows(signal, 'wishItem', ({ unread }) => unread, readPage);
}
