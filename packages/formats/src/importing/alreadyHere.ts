import type { Book } from '@rafta/types';
import { memoize } from 'es-toolkit';
import { stepThrough, type Steps } from '../files';
import { fold } from '@rafta/logic/text';
import type { Entry } from './rows/entry';
import { fingerprint, workOf, type Edition } from './rows/fingerprint';

type KeyOf = (edition: Edition, sourceKey: string | null) => string | null;

/** From the surest sign that a row and a book are the same copy to the least sure. */
const MATCH_KEYS: KeyOf[] = [
  (edition, sourceKey) => sourceKey ?? fingerprint(edition),
  ({ isbn }) => isbn,
  (edition) => (edition.authors.length > 0 ? workOf(edition) : null),
];

const MAX_EDITIONS_COMPARED = 20;

function mayBeOneEdition(a: Edition, b: Edition): boolean {
  if (a.isbn && b.isbn) return a.isbn === b.isbn;
  return !a.publisher || !b.publisher || fold(a.publisher) === fold(b.publisher);
}

/**
 * The id of the existing book that each entry matches. A book matches one entry only, so a file
 * that lists two copies still adds the second.
 */
export function* findAlreadyHere(
  books: readonly Book[],
  entries: readonly Entry[],
): Steps<Map<Entry, string>> {
  const found = new Map<Entry, string>();
  const claimed = new Set<Book>();
  const sourceKeyOf = memoize(fingerprint);
  for (const keyOf of MATCH_KEYS) {
    if (claimed.size === Math.min(books.length, entries.length)) break;
    const byKey = new Map<string, Book[]>();
    yield* stepThrough(books, (book) => {
      const key = claimed.has(book) ? null : keyOf(book, book.sourceKey);
      if (key === null) return;
      const alike = byKey.get(key);
      if (alike) alike.push(book);
      else byKey.set(key, [book]);
    });
    yield* stepThrough(entries, (entry) => {
      if (!entry.book || found.has(entry)) return;
      const { details } = entry.book;
      const sourceKey = sourceKeyOf(details);
      const alike = byKey.get(keyOf(details, sourceKey) ?? '') ?? [];
      const book = alike
        .slice(-MAX_EDITIONS_COMPARED)
        .find((other) => other.sourceKey === sourceKey || mayBeOneEdition(other, details));
      if (!book) return;
      alike.splice(alike.lastIndexOf(book), 1);
      claimed.add(book);
      found.set(entry, book.id);
    });
  }
  return found;
}
