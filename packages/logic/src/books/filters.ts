import type { Book, BookStatus } from '@rafta/types';
import { isShelvable, lentBookIds, shelvesInRoom } from '../shelving';
import type { Library } from '../library';

/** As a filter's `roomId`, selects the books that are on no shelf. */
export const NO_ROOM = 'unplaced';

export interface BookFilter {
  roomId?: string;
  language?: string;
  topic?: string;
  tag?: string;
  lent?: boolean;
}

/** The books that pass every part of the filter, in the order given. */
export function filterBooks(
  library: Library,
  books: readonly Book[],
  { roomId, language, topic, tag, lent }: BookFilter,
): readonly Book[] {
  let kept = books;
  if (roomId === NO_ROOM) {
    kept = kept
      .filter(isShelvable)
      .filter(({ shelfId }) => shelfId === null || !library.row('shelf', shelfId));
  } else if (roomId) {
    const shelves = new Set(shelvesInRoom(library, roomId).map(({ id }) => id));
    kept = kept.filter(({ shelfId }) => shelfId !== null && shelves.has(shelfId));
  }
  if (lent) {
    const away = lentBookIds(library);
    kept = kept.filter((book) => away.has(book.id));
  }
  if (language) kept = kept.filter((book) => book.language === language);
  if (topic) kept = kept.filter((book) => book.topics.includes(topic));
  if (tag) kept = kept.filter((book) => book.tags.includes(tag));
  return kept;
}

export function groupByStatus(books: readonly Book[]): Record<BookStatus, Book[]> {
  const groups: Record<BookStatus, Book[]> = { want: [], reading: [], finished: [], paused: [] };
  for (const book of books) groups[book.status].push(book);
  return groups;
}

/** The values that occur among the books, and so are worth offering as filters. */
export function filterChoices(
  books: readonly Book[],
): Record<'language' | 'topic' | 'tag', string[]> {
  const [languages, topics, tags] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const book of books) {
    if (book.language) languages.add(book.language);
    for (const topic of book.topics) topics.add(topic);
    for (const tag of book.tags) tags.add(tag);
  }
  return { language: [...languages], topic: [...topics], tag: [...tags] };
}
