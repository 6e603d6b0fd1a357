import {
  joinParts,
  likeliestFirst,
  likelyRow,
  type Appearance,
  type Sighting,
} from '@rafta/logic/checking';
import { newId } from '@rafta/logic/ids';
import type { Quad } from '@rafta/logic/pictures';
import { locateShelf, orderedBooks } from '@rafta/logic/shelving';
import type { SeenSpine } from '@rafta/logic/spines';
import type { Book } from '@rafta/types';
import { create } from 'zustand';
import { discardPhoto } from '@/device/photos';
import type { Photo } from '@/device/photoTypes';
import { currentLibrary } from '@/state/records';
import { cancelReading, onAccountChange, readSpines } from '../shelfPhoto/readings';

/** One photo of a shelf. */
export interface Part {
  id: string;
  /** Its spines stand upright, so a pile's has been turned. */
  photo: Photo;
  /** As it was taken. */
  original: Photo;
  spines: (Sighting & { row: number })[];
  /** Which of the shelves in the photo is the one being checked. */
  row: number;
}

export interface ShelfCheck {
  parts: Part[];
  /** What the reader scanned, or said is there. */
  scans: Sighting[];
  /** By a sighting's key. Null takes it out of the check. */
  corrections: Record<string, Partial<Sighting> | null | undefined>;
  /** The sightings whose edges the reader has set. */
  trimmedKeys: string[];
  isScanning: boolean;
  keepsSpines: boolean;
  replacesSpines: boolean;
}

const BLANK: ShelfCheck = {
  parts: [],
  scans: [],
  corrections: {},
  trimmedKeys: [],
  isScanning: false,
  keepsSpines: true,
  replacesSpines: false,
};

/** The checks under way, by shelf. They outlive the screen, but not the app: photos are not stored. */
const useChecks = create<Record<string, ShelfCheck | undefined>>(() => ({}));

export const useCheck = (shelfId: string): ShelfCheck => useChecks((all) => all[shelfId] ?? BLANK);
export const currentCheck = (shelfId: string): ShelfCheck => useChecks.getState()[shelfId] ?? BLANK;

export function updateCheck(
  shelfId: string,
  change: (check: ShelfCheck) => Partial<ShelfCheck>,
): void {
  const check = currentCheck(shelfId);
  useChecks.setState({ [shelfId]: { ...check, ...change(check) } });
}

export function sightingsOf({
  parts,
  scans,
  corrections,
}: Pick<ShelfCheck, 'parts' | 'scans' | 'corrections'>): Sighting[] {
  const corrected = (sighting: Sighting): Sighting | [] => {
    const correction = corrections[sighting.key];
    return correction === null ? [] : { ...sighting, ...correction };
  };
  const rows = parts.map((part) => part.spines.filter(({ row }) => row === part.row));
  const photographed = joinParts(rows).flatMap(corrected);
  const scanned = scans
    .flatMap(corrected)
    .filter(({ bookId }) => !bookId || !photographed.some((seen) => seen.bookId === bookId));
  // Beside a photo, a barcode says only that the book is there.
  return [
    ...photographed,
    ...scanned.map((scan) => (parts[0] ? { ...scan, isUnordered: true } : scan)),
  ];
}

export const correctSighting = (
  shelfId: string,
  key: string,
  correction: Partial<Sighting> | null,
): void =>
  updateCheck(shelfId, ({ corrections }) => ({
    corrections: { ...corrections, [key]: correction },
  }));

export const addSighting = (
  shelfId: string,
  seen: Pick<Sighting, 'bookId' | 'text' | 'isUnordered'>,
): void =>
  updateCheck(shelfId, ({ scans }) => ({
    scans: [...scans, { ...seen, key: newId(), appearances: [], isCertain: true }],
  }));

export const trimSpine = (shelfId: string, key: string, found: Appearance, outline: Quad): void =>
  updateCheck(shelfId, ({ parts, trimmedKeys }) => ({
    trimmedKeys: [...trimmedKeys, key],
    parts: parts.map((part) => ({
      ...part,
      spines: part.spines.map((spine) =>
        spine.appearances.includes(found)
          ? { ...spine, appearances: [{ ...found, outline }] }
          : spine,
      ),
    })),
  }));

function partOf(shelfId: string, seen: SeenSpine<Book>[], photo: Photo, original: Photo): Part {
  const id = newId();
  const spines = seen.map(({ match, text, outline, row }) => ({
    key: newId(),
    bookId: match?.id ?? null,
    text,
    appearances: [{ partId: id, outline }],
    row,
  }));
  const row = likelyRow(
    seen.map((spine) => ({ ...spine, isExpected: spine.match?.shelfId === shelfId })),
  );
  return { id, photo, original, spines, row };
}

export const addPart = (shelfId: string, original: Photo): Promise<void> =>
  readSpines(shelfId, original, {
    isPile: locateShelf(currentLibrary(), shelfId)?.kind === 'pile',
    books: () => ({
      candidates: likeliestFirst(currentLibrary(), shelfId, currentLibrary().rows('book')),
      expected: orderedBooks(currentLibrary(), shelfId),
    }),
    onRead: (seen, photo) =>
      updateCheck(shelfId, ({ parts }) => ({
        parts: [...parts, partOf(shelfId, seen, photo, original)],
      })),
  });

const discardPart = ({ photo, original }: Part): void => [photo, original].forEach(discardPhoto);

export function removePart(shelfId: string, part: Part): void {
  updateCheck(shelfId, ({ parts }) => ({ parts: parts.filter(({ id }) => id !== part.id) }));
  discardPart(part);
}

export function discardCheck(shelfId: string): void {
  cancelReading(shelfId);
  const { parts } = currentCheck(shelfId);
  useChecks.setState({ [shelfId]: undefined });
  parts.forEach(discardPart);
}

onAccountChange(() => Object.keys(useChecks.getState()).forEach(discardCheck));
