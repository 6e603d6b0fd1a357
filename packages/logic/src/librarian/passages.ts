import type { Passage } from '@rafta/types/endpoints/librarian';
import type { Library } from '../sync';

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

/** The newest first. Only these few are ever put in order. */
export function latestPassages(library: Library, count: number): OwnPassage[] {
  const latest: { kind: Passage['kind']; id: string; createdAt: string }[] = [];
  for (const kind of PASSAGE_KINDS) {
    library.rows(kind).forEach(({ id, createdAt }) => {
      const place = latest.findLastIndex((other) => other.createdAt >= createdAt) + 1;
      if (place >= count) return;
      latest.splice(place, 0, { kind, id, createdAt });
      latest.splice(count);
    });
  }
  return latest.flatMap(({ kind, id }) => ownPassage(library, kind, id) ?? []);
}
