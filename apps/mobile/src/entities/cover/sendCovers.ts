import type { RowUpdate } from '@rafta/logic/sync';
import type { Book } from '@rafta/types';
import { coverIdOf, keepCover, uploadCover } from '@rafta/types/endpoints/media';
import { Image } from 'expo-image';
import { call } from '@/api/client';
import { readAccountFile } from '@/device/accountFiles';
import { i18n } from '@/i18n';
import { errorCode, errorMessage } from '@/i18n/errors';
import { onAbort } from '@/lib/abort';
import { queueRows, startRequestQueue } from '@/state/requestQueue';
import { currentLibrary, onRowUpdates } from '@/state/records';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';
import { activeReplica } from '@/state/activeReplica';
import { NO_COVER } from './saveCover';
import { onOurServer } from './useCoverUri';
import { dropWaitingCover, onWaitingCover, useWaitingCovers } from './waitingCovers';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Whether a retry would fail in the same way. */
const isPermanentFailure = (error: unknown): boolean =>
  [
    'invalid_image',
    'image_too_large',
    'too_large',
    'not_found',
    'page_unreadable',
    'link_refused',
  ].includes(errorCode(error));

const setCoverIf = (
  isWanted: (book: Book) => boolean,
  bookId: string,
  set: typeof NO_COVER,
  origin?: { housekeeping: true },
): Promise<boolean> =>
  save((library) => {
    const book = library.row('book', bookId);
    return book && isWanted(book) ? [{ entity: 'book', entityId: bookId, set, ...origin }] : [];
  });

async function upload(signal: AbortSignal, userId: string, bookId: string): Promise<void> {
  const waiting = useWaitingCovers.getState()[bookId];
  const body = waiting && (await readAccountFile(userId, waiting.name));
  // While an account is closing its books are absent, but not deleted.
  if (!waiting || signal.aborted || !activeReplica()) return;
  // A trashed book's picture waits for its return.
  if (currentLibrary().hiddenRow('book', bookId)) return;
  if (!body || !currentLibrary().row('book', bookId)) return dropWaitingCover(bookId);

  const isLatest = (): boolean => useWaitingCovers.getState()[bookId] === waiting;
  try {
    const { coverUrl, coverColor } = await call(
      uploadCover,
      { body },
      { signal, timeoutMs: UPLOAD_TIMEOUT_MS },
    );
    // The file goes only once the device has the server's copy to show offline.
    await Image.prefetch(onOurServer(coverUrl), 'disk');
    if (signal.aborted || !(await setCoverIf(isLatest, bookId, { coverUrl, coverColor }))) return;
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    const title = currentLibrary().row('book', bookId)?.title;
    showToast(i18n.t('cover:refused', { title, reason: errorMessage(error) }), {
      tone: 'danger',
    });
  }
  if (isLatest() && !currentLibrary().hiddenRow('book', bookId)) await dropWaitingCover(bookId);
}

async function keepSourceCover(signal: AbortSignal, { id, coverUrl }: Book): Promise<void> {
  const setIfUnchanged = (cover: typeof NO_COVER): Promise<boolean> =>
    setCoverIf((book) => book.coverUrl === coverUrl, id, cover, { housekeeping: true });
  try {
    const kept = await call(keepCover, { params: { id: coverIdOf(coverUrl) ?? '' } }, { signal });
    await setIfUnchanged({ coverUrl, coverColor: kept.coverColor });
    await Image.prefetch(onOurServer(kept.coverUrl), 'disk');
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    await setIfUnchanged(NO_COVER);
  }
}

/** Sends the reader's own pictures, and has the server fetch those from catalogues. Both give a spine its colour. */
export function sendCovers(
  signal: AbortSignal,
  userId: string,
  isLocked: (bookId: string) => boolean,
): void {
  const add = startRequestQueue(
    signal,
    async (bookId) => isLocked(bookId) || upload(signal, userId, bookId),
  );
  for (const bookId of Object.keys(useWaitingCovers.getState())) add(bookId);
  const addRestored = (updates: RowUpdate[]): void => {
    for (const { before, after } of updates) {
      if (!before && after && useWaitingCovers.getState()[after.id]) add(after.id);
    }
  };
  onAbort(signal, onWaitingCover(add), onRowUpdates(addRestored));

  const lacksColor = (book: Book): boolean =>
    !book.coverColor && coverIdOf(book.coverUrl) !== undefined && !isLocked(book.id);
  queueRows(signal, 'book', lacksColor, (book) => keepSourceCover(signal, book));
}
