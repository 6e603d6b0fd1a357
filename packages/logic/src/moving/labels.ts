import type { Library } from '../library';
import { locateShelf, type ShelfLocation } from '../shelving';

const LABEL_LINK = /^rafta:\/\/labels\/([0-9a-f-]{36})$/;

/** All that a label's code holds: an id that means nothing outside its reader's library. */
export const labelLink = (shelfId: string): string => `rafta://labels/${shelfId}`;

/** The shelf's id in a scanned code, if the code is a label's. */
export const labelledShelfId = (code: string): string | undefined => LABEL_LINK.exec(code)?.[1];

export type LabelProblem = 'trashed' | 'deleted' | 'unknown';

export function findLabelled(library: Library, shelfId: string): ShelfLocation | LabelProblem {
  const place = locateShelf(library, shelfId);
  if (place) return place;
  if (library.hiddenRow('shelf', shelfId)) return 'trashed';
  return library.record('shelf', shelfId) ? 'deleted' : 'unknown';
}
