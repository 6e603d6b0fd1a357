import {
  fillWish,
  fillWishFromEdition,
  mergeTwinWishes,
  wishFromShare,
  type Shared,
  type Wish,
} from '@rafta/logic/add';
import { isPartialAnswer } from '@rafta/logic/catalogue';
import { normalIsbn } from '@rafta/logic/isbn';
import type { Edit } from '@rafta/types';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { call } from '@/api/client';
import { onForeground } from '@/device/foreground';
import { readShares, removeShare } from '@/device/shareInbox';
import { i18n } from '@/i18n';
import { onAbort } from '@/lib/abort';
import { queueRows, startRequestQueue } from '@/state/requestQueue';
import { currentLibrary, onRowUpdates } from '@/state/records';
import { save } from '@/state/save';
import { saveWithUndo } from '@/state/undo';
import { sourceIsDown } from '../laterDetails';
import { keepSharedMarkup, shopPageReader } from '../shopPage';

/** False, after telling the reader, if the share could not be saved. */
export async function saveShare(share: Shared, first?: (edit: Edit) => unknown): Promise<boolean> {
  const edit = wishFromShare(currentLibrary(), share);
  if (!edit) return true;
  await first?.(edit);
  return saveWithUndo(i18n.t('wishes:saved'), () => [edit]);
}

/** Asks the catalogues, once after each start, for the covers and authors that wishes lack. */
function lookUpWishes(signal: AbortSignal): void {
  const answered = new Set<string>();
  const waits = ({ id, isbn, coverUrl, authors }: Wish): boolean =>
    !(coverUrl && authors[0]) && normalIsbn(isbn ?? '') !== null && !answered.has(id + isbn);
  queueRows(signal, 'wishItem', waits, async ({ id, isbn }) => {
    const answer = await call(searchCatalogue, { query: { isbn: isbn ?? '' } }, { signal });
    const [edition] = answer.results;
    if (edition) await save((library) => fillWishFromEdition(library, id, edition));
    if (isPartialAnswer(answer)) throw sourceIsDown();
    answered.add(id + isbn);
  });
}

function keepOneWishPerPage(signal: AbortSignal): void {
  const merge = startRequestQueue(signal, async () => {
    if (mergeTwinWishes(currentLibrary()).length > 0) await save(mergeTwinWishes);
  });
  merge('wishes');
  onAbort(
    signal,
    onRowUpdates((updates) => {
      if (updates.some(({ entity }) => entity === 'wishItem')) merge('wishes');
    }),
  );
}

/** Moves shares from the device's inbox to this account's list, and has their pages read. */
export function receiveWishes(signal: AbortSignal, userId: string): void {
  const drain = startRequestQueue(signal, async () => {
    for (const { html, ...share } of await readShares()) {
      if (signal.aborted) return;
      const saved = await saveShare(
        share,
        ({ entityId }) => html && keepSharedMarkup(userId, entityId, html),
      );
      if (saved) await removeShare(share.id);
    }
  });
  drain('inbox');
  onAbort(
    signal,
    onForeground(() => drain('inbox')),
  );

  const readPage = shopPageReader(signal, userId);
  queueRows(
    signal,
    'wishItem',
    ({ unread }) => unread,
    (wish) => readPage(wish, (page) => save((library) => fillWish(library, wish, page))),
  );
  lookUpWishes(signal);
  keepOneWishPerPage(signal);
}
