import { followMerges, isMergedAway, survivorOf, type MergeOptions } from '@rafta/logic/copies';
import { isSpineKey, recordIdOfPicture, spineKeyOf, type Book } from '@rafta/types';
import { limitAsync } from 'es-toolkit';
import { useEffect } from 'react';
import { addBookPhoto, saveCover } from '@/entities/cover/saveCover';
import { dropWaitingCover, useWaitingCovers } from '@/entities/cover/waitingCovers';
import { useMergeOptions } from '@/entities/merge/useMergeOptions';
import { useHasHousemates } from '@/entities/owner/useOwnerName';
import { activeReplica } from '@/state/activeReplica';
import { currentLocks } from '@/state/plan';
import { currentLibrary, useLibraryValue, useLoaded } from '@/state/records';
import { save, type EditPlan } from '@/state/save';
import { rejectedChanges, useSyncStatus } from '@/state/syncStatus';
import { amendTimer, useTimer } from '@/state/timer';

/** Outlasts the gaps between the saves of an undo. */
const DEBOUNCE_MS = 300;

async function passOnRecords(options: MergeOptions): Promise<void> {
  // Writing again what the server has refused would only be refused again.
  const refused = new Set(
    rejectedChanges().flatMap((change) => [change.entityId, change.set?.bookId]),
  );
  const isLocked = currentLocks();
  const plan: EditPlan = (library) =>
    followMerges(library, options, (id) => !isLocked(id) && !refused.has(id));
  // Every save starts a sync, which leads back here.
  if (plan(currentLibrary()).length > 0) await save(plan);
}

/** A book has one spine, so its own stands. */
async function passOnSpine(mergedId: string, book: Book, uri: string): Promise<boolean> {
  const spineShape = currentLibrary().hiddenRow('book', mergedId)?.spineShape;
  if (book.spineShape || !spineShape) return true;
  return (
    (await saveCover(spineKeyOf(book.id), uri)) &&
    save(() => [{ entity: 'book', entityId: book.id, set: { spineShape } }])
  );
}

/** A cover that has yet to be sent is a file under the merged copy's id. */
async function passOnCovers(): Promise<void> {
  for (const [key, cover] of Object.entries(useWaitingCovers.getState())) {
    const id = recordIdOfPicture(key);
    const book = isMergedAway(currentLibrary(), id) && survivorOf(currentLibrary(), id);
    if (!book || !cover) continue;
    const hasCover = book.coverUrl ?? useWaitingCovers.getState()[book.id];
    const passing = isSpineKey(key)
      ? passOnSpine(id, book, cover.uri)
      : (hasCover ? addBookPhoto : saveCover)(book.id, cover.uri);
    if (await passing) await dropWaitingCover(key);
  }
}

const passOn = limitAsync(async (options: MergeOptions) => {
  await passOnRecords(options);
  await passOnCovers();
}, 1);

/** The timer follows its book into a merge, and out again if that is undone. */
function useTimerFollowsMerges(): void {
  const bookId = useTimer(({ timer }) => timer?.bookId);
  const firstBookId = useTimer(({ timer }) => timer?.firstBookId) ?? bookId;
  const book = useLibraryValue((library) => firstBookId && survivorOf(library, firstBookId));
  useEffect(() => {
    if (!book || book.id === bookId) return;
    void amendTimer((timer) =>
      timer.bookId === bookId
        ? { ...timer, bookId: book.id, title: book.title, firstBookId }
        : timer,
    );
  }, [book, bookId, firstBookId]);
}

/** Gives the book that stayed whatever still arrives for a copy that was merged into it. */
export function MergeFollower(): null {
  const options = useMergeOptions();
  const loaded = useLoaded();
  const isSyncing = useSyncStatus(({ phase }) => phase === 'syncing');
  const trashVersion = useLibraryValue(() => activeReplica()?.library.trashVersion);
  const isShared = useHasHousemates();
  useTimerFollowsMerges();
  useEffect(() => {
    if (!loaded || isSyncing || !(trashVersion || isShared)) return undefined;
    const timer = setTimeout(() => void passOn(options), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isShared, isSyncing, loaded, options, trashVersion]);
  return null;
}
