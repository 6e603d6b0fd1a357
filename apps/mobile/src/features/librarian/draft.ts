import type { OwnPassage } from '@rafta/logic/librarian';
import type { LibrarianRequest } from '@rafta/types/endpoints/librarian';
import type { Photo } from '@/device/photoTypes';

type Unconsented<Kind> = Omit<Extract<LibrarianRequest, { kind: Kind }>, 'consent' | 'language'>;

/** A request before the reader has agreed to it. The consent sheet is drawn from this alone. */
export type Draft =
  | Unconsented<'recommend'>
  | Unconsented<'summary'>
  | { kind: 'ask'; question: string; passages: OwnPassage[] }
  | { kind: 'shelf_photo'; photo: Photo };

export type DraftOf<Kind extends Draft['kind']> = Extract<Draft, { kind: Kind }>;

export function itemCount(draft: Draft): number {
  if (draft.kind === 'recommend') return draft.books.length;
  return draft.kind === 'ask' ? [draft.question, ...draft.passages].length : 1;
}

/** The draft without the items at those places, or null where none would be left. */
export function without<Kept extends Draft>(draft: Kept, unticked: readonly number[]): Kept | null {
  const isKept = (_item: unknown, at: number): boolean => !unticked.includes(at);
  if (draft.kind === 'recommend') {
    const books = draft.books.filter(isKept);
    return books.length > 0 ? { ...draft, books } : null;
  }
  if (draft.kind === 'ask') {
    const passages = draft.passages.filter(isKept);
    return passages.length > 0 ? { ...draft, passages } : null;
  }
  return draft;
}
