import { newId } from '@rafta/logic/ids';
import type { Revision } from '@rafta/logic/undo';
import type { Fields } from '@rafta/types';
import { save } from '@/state/save';
import { showError } from '@/state/showError';
import { dropWaitingCover, queueCover, readWaitingCover } from './waitingCovers';

export const NO_COVER: Pick<Fields<'book'>, 'coverUrl' | 'coverColor'> = {
  coverUrl: null,
  coverColor: null,
};

/** What a form holds: a new photo's file, null for no cover, or undefined for no change. */
export type CoverChoice = string | null | undefined;

async function setWaitingCover(
  id: string,
  picture: Uint8Array | string | null,
  revisions?: Revision[],
): Promise<boolean> {
  try {
    await (picture === null ? dropWaitingCover(id) : queueCover(id, picture, revisions));
    return true;
  } catch {
    showError({ code: 'save_failed' });
    return false;
  }
}

/** Call before `saveCover`. Gives what puts the book's unsent picture, or its lack of one, back. */
export async function prepareCoverUndo(bookId: string): Promise<() => Promise<boolean>> {
  const earlier = await readWaitingCover(bookId);
  return () => setWaitingCover(bookId, earlier);
}

/** False, after telling the reader, if it could not be saved. */
export async function saveCover(
  bookId: string,
  choice: CoverChoice,
  revisions?: Revision[],
): Promise<boolean> {
  if (choice === undefined) return true;
  if (!(await setWaitingCover(bookId, choice, revisions))) return false;
  return (
    choice !== null || save(() => [{ entity: 'book', entityId: bookId, set: NO_COVER }], revisions)
  );
}

/** Adds a further picture of a copy. */
export async function addBookPhoto(bookId: string, uri: string): Promise<boolean> {
  const photo = { entity: 'bookPhoto', entityId: newId() } as const;
  // The record comes first, since the queue drops a picture that belongs to nothing.
  if (!(await save(() => [{ ...photo, set: { bookId } }]))) return false;
  const saved = await saveCover(photo.entityId, uri);
  if (!saved) await save(() => [{ ...photo, delete: true }]);
  return saved;
}
