import type { Library, RowUpdate } from '@rafta/logic/sync';
import {
  isSpineKey,
  PICTURED_ENTITIES,
  recordIdOfPicture,
  spineKeyOf,
  type Book,
  type Edit,
} from '@rafta/types';
import { coverIdOf, keepCover } from '@rafta/types/endpoints/media';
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
import { pictureSender, type PictureSender } from './pictureSender';
import { NO_COVER } from './saveCover';
import { onOurServer } from './useCoverUri';
import { dropWaitingCover, onWaitingCover, useWaitingCovers } from './waitingCovers';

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

/** The book that a picture is the cover, the spine or a photo of. */
function bookOfPicture(key: string): Book | undefined {
  const [library, id] = [currentLibrary(), recordIdOfPicture(key)];
  return library.row('book', library.row('bookPhoto', id)?.bookId ?? id);
}

const isInTrash = (key: string): boolean =>
  PICTURED_ENTITIES.some((entity) => currentLibrary().hiddenRow(entity, recordIdOfPicture(key)));

function attachPicture(library: Library, key: string, cover: typeof NO_COVER): Edit[] {
  const entityId = recordIdOfPicture(key);
  if (library.row('book', entityId)) {
    const spine = { spineUrl: cover.coverUrl, spineColor: cover.coverColor };
    return [{ entity: 'book', entityId, set: isSpineKey(key) ? spine : cover }];
  }
  const set = { coverUrl: cover.coverUrl };
  return library.row('bookPhoto', entityId) ? [{ entity: 'bookPhoto', entityId, set }] : [];
}

async function upload(
  signal: AbortSignal,
  send: PictureSender,
  userId: string,
  id: string,
): Promise<void> {
  const waiting = useWaitingCovers.getState()[id];
  const body = waiting && (await readAccountFile(userId, waiting.name));
  // While an account is closing its books are absent, but not deleted.
  if (!waiting || signal.aborted || !activeReplica()) return;
  // A trashed record's picture waits for its return.
  if (isInTrash(id)) return;
  if (!body || !bookOfPicture(id)) return dropWaitingCover(id);

  const isLatest = (): boolean => useWaitingCovers.getState()[id] === waiting;
  try {
    const { coverUrl, coverColor } = await send(body);
    // The file goes only once the device has the server's copy to show offline.
    await Image.prefetch(onOurServer(coverUrl), 'disk');
    const attach = (library: Library): Edit[] =>
      isLatest() ? attachPicture(library, id, { coverUrl, coverColor }) : [];
    if (signal.aborted || !(await save(attach, waiting.revisions))) return;
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    const title = bookOfPicture(id)?.title;
    showToast(i18n.t('cover:refused', { title, reason: errorMessage(error) }), {
      tone: 'danger',
    });
    await save((library) =>
      library.row('bookPhoto', id) ? [{ entity: 'bookPhoto', entityId: id, delete: true }] : [],
    );
  }
  if (isLatest() && !isInTrash(id)) await dropWaitingCover(id);
}

async function keepSourceCover(signal: AbortSignal, { id, coverUrl }: Book): Promise<void> {
  const setIfUnchanged = (cover: typeof NO_COVER): Promise<boolean> =>
    save((library) =>
      library.row('book', id)?.coverUrl === coverUrl
        ? [{ entity: 'book', entityId: id, set: cover, housekeeping: true }]
        : [],
    );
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
  const send = pictureSender(signal);
  const add = startRequestQueue(
    signal,
    async (id) => isLocked(bookOfPicture(id)?.id ?? id) || upload(signal, send, userId, id),
  );
  for (const bookId of Object.keys(useWaitingCovers.getState())) add(bookId);
  const addRestored = (updates: RowUpdate[]): void => {
    for (const { before, after } of updates) {
      if (before || !after) continue;
      for (const key of [after.id, spineKeyOf(after.id)]) {
        if (useWaitingCovers.getState()[key]) add(key);
      }
    }
  };
  onAbort(signal, onWaitingCover(add), onRowUpdates(addRestored));

  const lacksColor = (book: Book): boolean =>
    !book.coverColor && coverIdOf(book.coverUrl) !== undefined && !isLocked(book.id);
  queueRows(signal, 'book', lacksColor, (book) => keepSourceCover(signal, book));
}
