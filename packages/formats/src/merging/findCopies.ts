import { splitSeriesSuffix } from '@rafta/logic/books';
import { isMine } from '@rafta/logic/plans';
import { compareKeys } from '@rafta/logic/text';
import type { Book } from '@rafta/types';
import { stepThrough, type Steps } from '../files';
import { fingerprint, firstCopyKey, type Edition } from './fingerprint';
import { looseKey, numbersDiffer } from './comparing';

type Copy = Edition & Pick<Book, 'series' | 'format' | 'binding'>;

interface Arrival {
  details: Copy;
  sourceKey: string | null;
}

const MAX_EDITIONS_COMPARED = 20;

/** Print is also what a book is when nobody has said. */
const statedFormat = ({ format, binding }: Copy): string | null =>
  format !== 'print' || binding ? format : null;

/** "Can" is "Can Yayınları". */
export function isSamePublisher(a: string, b: string): boolean {
  const [one, other] = [looseKey(a), looseKey(b)];
  return one.startsWith(other) || other.startsWith(one);
}

function mayBeOneCopy(a: Copy, b: Copy): boolean {
  if (statedFormat(a) && statedFormat(b) && a.format !== b.format) return false;
  if (a.isbn && b.isbn) return a.isbn === b.isbn;
  return (
    isSamePublisher(a.publisher ?? '', b.publisher ?? '') && !numbersDiffer(a.series, b.series)
  );
}

/** From the surest sign that two books are the same copy to the least sure. */
const MATCHES: { keyOf: (arrival: Arrival) => string | null; isCertain?: true }[] = [
  { keyOf: ({ sourceKey }) => sourceKey, isCertain: true },
  // Release 0.1 gave every copy of a row the same key.
  { keyOf: ({ sourceKey }) => sourceKey && firstCopyKey(sourceKey), isCertain: true },
  { keyOf: ({ details }) => fingerprint(details) },
  { keyOf: ({ details }) => details.isbn },
  {
    keyOf: ({ details: { title, authors } }) =>
      authors[0] ? `${looseKey(splitSeriesSuffix(title).title)}\n${looseKey(authors[0])}` : null,
  },
];

/** The reader's own before a housemate's, and then the oldest, whatever order they were loaded in. */
const likeliestLast = (a: Book, b: Book): number =>
  Number(isMine(a)) - Number(isMine(b)) || compareKeys(b.addedAt, a.addedAt);

/**
 * The book that each item already is. A book matches one item only, so a file that lists two copies
 * still adds the second.
 */
export function* findCopies<Item>(
  books: readonly Book[],
  items: readonly Item[],
  arrivalOf: (item: Item, index: number) => Arrival | null,
): Steps<Map<Item, Book>> {
  const found = new Map<Item, Book>();
  const claimed = new Set<Book>();
  for (const { keyOf, isCertain } of MATCHES) {
    if (claimed.size === Math.min(books.length, items.length)) break;
    const byKey = new Map<string, Book[]>();
    yield* stepThrough(books, (book) => {
      const key = claimed.has(book) ? null : keyOf({ details: book, sourceKey: book.sourceKey });
      if (key === null) return;
      const alike = byKey.get(key);
      if (alike) alike.push(book);
      else byKey.set(key, [book]);
    });
    for (const alike of byKey.values()) alike.sort(likeliestLast);
    yield* stepThrough(items, (item, index) => {
      const arrival = found.has(item) ? null : arrivalOf(item, index);
      if (!arrival) return;
      const alike = byKey.get(keyOf(arrival) ?? '') ?? [];
      const book = alike
        .slice(-MAX_EDITIONS_COMPARED)
        .findLast((other) => isCertain ?? mayBeOneCopy(other, arrival.details));
      if (!book) return;
      alike.splice(alike.lastIndexOf(book), 1);
      claimed.add(book);
      found.set(item, book);
    });
  }
  return found;
}
