import {
  compareShelf,
  makeShelfMove,
  movesFor,
  needsMove,
  shapeOf,
  type Finding,
} from '@rafta/logic/checking';
import type { Revision } from '@rafta/logic/undo';
import { spineKeyOf, type Edit, type SpineShape } from '@rafta/types';
import { sumBy, zip } from 'es-toolkit';
import { haptics } from '@/device/haptics';
import { discardPhoto } from '@/device/photos';
import type { Photo } from '@/device/photoTypes';
import { cutSpines } from '@/device/spinePicture';
import { prepareCoverUndo, saveCover } from '@/entities/cover/saveCover';
import { i18n } from '@/i18n';
import { currentLocks } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';
import { offerUndo } from '@/state/undo';
import { currentCheck, discardCheck, sightingsOf, type ShelfCheck } from './checks';

interface CutSpine {
  bookId: string;
  spineShape: SpineShape;
  picture: Photo;
}

async function cutKeptSpines(check: ShelfCheck, findings: readonly Finding[]): Promise<CutSpine[]> {
  const cut: CutSpine[] = [];
  for (const { id, photo, spines, row } of check.keepsSpines ? check.parts : []) {
    const wanted = findings.flatMap(({ key, book, appearances: [fullest] }) => {
      const isWanted = !book?.spineShape || check.replacesSpines || check.trimmedKeys.includes(key);
      return book && isWanted && fullest?.partId === id ? { bookId: book.id, ...fullest } : [];
    });
    const neighbours = spines
      .filter((spine) => spine.row === row && spine.bookId)
      .flatMap(({ appearances }) => appearances.map(({ outline }) => outline));
    const pictures = await cutSpines(
      photo,
      wanted.map(({ outline }) => outline),
    );
    for (const [{ bookId, outline }, picture] of zip(wanted, pictures)) {
      cut.push({ bookId, spineShape: shapeOf(outline, neighbours), picture });
    }
  }
  return cut;
}

/** Saves the moves, the spines and the date, with one undo. After a failure the check stays open. */
export async function applyCheck(shelfId: string): Promise<boolean> {
  const check = currentCheck(shelfId);
  const isLocked = currentLocks();
  const isOpen = ({ bookId }: Finding): boolean => !bookId || !isLocked(bookId);
  const { findings } = compareShelf(currentLibrary(), shelfId, sightingsOf(check));
  const spines = await cutKeptSpines(check, findings.filter(isOpen)).catch(() => null);
  if (!spines) {
    showToast(i18n.t('shelfCheck:spines.failed'), { tone: 'danger' });
    return false;
  }

  const moves = movesFor(findings.filter((finding) => isOpen(finding) || !needsMove(finding)));
  const edits: Edit[] = [
    { entity: 'shelf', entityId: shelfId, set: { checkedAt: new Date().toISOString() } },
    ...spines.map(({ bookId, spineShape }): Edit => ({
      entity: 'book',
      entityId: bookId,
      set: { spineShape, spineDrawn: false },
    })),
  ];
  const revisions: Revision[] = [];
  const restorers: (() => Promise<boolean>)[] = [];
  let isSaved = true;
  for (const move of moves) {
    isSaved &&= await save((library) => makeShelfMove(library, shelfId, move), revisions);
  }
  for (const { bookId, picture } of spines) {
    restorers.push(await prepareCoverUndo(spineKeyOf(bookId)));
    isSaved &&= await saveCover(spineKeyOf(bookId), picture.uri, revisions);
    discardPhoto(picture);
  }
  if (!isSaved || !(await save(() => edits, revisions))) return false;

  const count = sumBy(moves, ({ bookIds }) => bookIds.length);
  haptics.success();
  offerUndo(
    count > 0 ? i18n.t('shelfCheck:applied', { count }) : i18n.t('shelfCheck:checked'),
    revisions,
    {
      undoSideEffect: async () =>
        (await Promise.all(restorers.map((restore) => restore()))).every(Boolean),
    },
  );
  discardCheck(shelfId);
  return true;
}
