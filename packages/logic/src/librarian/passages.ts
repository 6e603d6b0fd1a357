import type { Passage } from '@rafta/types/endpoints/librarian';
import type { Library } from '../library';
import { compareKeys } from '../text';

/** A note or quote with where it is kept. The ids never leave the device. */
export type OwnPassage = Passage & { id: string; bookId: string };

export const PASSAGE_KINDS = ['note', 'quote'] as const;

export function ownPassage(
  library: Library,
  kind: Passage['kind'],
  id: string,
): OwnPassage | undefined {
  const row = library.row(kind, id);
  const book = row && library.row('book', row.bookId);
  if (!row || !book) return undefined;
  return { id, bookId: book.id, kind, bookTitle: book.title, page: row.page, text: row.text };
}

/** The newest first. */
export const latestPassages = (library: Library, count: number): OwnPassage[] =>
  PASSAGE_KINDS.flatMap((kind) => library.rows(kind).map((row) => ({ kind, row })))
    .sort((a, b) => compareKeys(b.row.createdAt, a.row.createdAt))
    .slice(0, count)
    .flatMap(({ kind, row }) => ownPassage(library, kind, row.id) ?? []);
