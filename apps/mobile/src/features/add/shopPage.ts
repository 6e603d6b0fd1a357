import type { Wish } from '@rafta/logic/add';
import { readShopPage, type Product } from '@rafta/types/endpoints/wishes';
import { call } from '@/api/client';
import { errorCode } from '@/i18n/errors';
import { accountStorage } from '@/state/storage';

const MAX_TRIES_PER_SHOP = 3;

const markupKey = (wishId: string): string => `shared-page/${wishId}`;

/** Keeps the page as the reader's browser showed it, until the server has read it. */
export const keepSharedMarkup = (userId: string, wishId: string, html: string): Promise<void> =>
  accountStorage(userId).withStorage((disk) => disk.setItem(markupKey(wishId), html));

/** Has a wish's page read, and passes it to `store`, as null if it is unreadable. Throws where a later try may work. */
export function shopPageReader(
  signal: AbortSignal,
  userId: string,
): (
  wish: Pick<Wish, 'id' | 'url'>,
  store: (page: Product | null) => Promise<boolean>,
) => Promise<void> {
  const { withStorage } = accountStorage(userId);
  // The queue's own count includes the tries made offline.
  const shopFailures = new Map<string, number>();

  return async ({ id, url }, store) => {
    const html = (await withStorage((disk) => disk.getItem(markupKey(id)))) ?? undefined;
    const page = await call(readShopPage, { body: { url, html } }, { signal }).catch(
      (error: unknown) => {
        const code = errorCode(error);
        const failures = (shopFailures.get(id) ?? 0) + Number(code === 'site_unavailable');
        shopFailures.set(id, failures);
        if (failures >= MAX_TRIES_PER_SHOP || code === 'link_refused' || code === 'page_unreadable')
          return null;
        throw error;
      },
    );
    shopFailures.delete(id);
    if (await store(page)) await withStorage((disk) => disk.removeItem(markupKey(id)));
  };
}
