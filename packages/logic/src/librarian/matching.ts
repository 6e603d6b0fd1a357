import type { Book } from '@rafta/types';
import type { NamedBook, SightedBook } from '@rafta/types/endpoints/librarian';
import { shareAnAuthor } from '../collection';
import { uniqBy } from 'es-toolkit';
import { foldedWords } from '../text';

const titleKey = (title: string): string =>
  foldedWords(title)
    .join(' ')
    .replace(/^(the|an?) /, '') || title;

/** Among books of the wanted title. The title decides alone only where one side names no author. */
const sameByAuthor = <Named extends NamedBook>(
  namesakes: Named[],
  wanted: NamedBook,
): Named | undefined =>
  namesakes.find((book) => shareAnAuthor(book, wanted)) ??
  namesakes.find((book) => book.authors.length === 0 || wanted.authors.length === 0);

/**
 * For each named book, a copy that the reader owns. It yields after every book, so that a large
 * library can be read in slices.
 */
export function* findOwned(
  books: readonly Book[],
  named: readonly NamedBook[],
): Generator<void, (Book | undefined)[]> {
  const byTitle = new Map(named.map(({ title }) => [titleKey(title), [] as Book[]]));
  for (const book of books) {
    byTitle.get(titleKey(book.title))?.push(book);
    yield;
  }
  return named.map((wanted) => sameByAuthor(byTitle.get(titleKey(wanted.title)) ?? [], wanted));
}

/** Models repeat themselves, and suggest the very books that they were told had been read. */
export const withoutRepeats = <Named extends NamedBook>(
  named: readonly Named[],
  known: readonly NamedBook[],
): Named[] =>
  named.filter((book, at) =>
    [...known, ...named.slice(0, at)].every(
      ({ title }) => titleKey(title) !== titleKey(book.title),
    ),
  );

/** The suggestions that name one of the offered books, each once and spelled as it was offered. */
export function chosenAmong<Named extends NamedBook>(
  suggested: readonly Named[],
  offered: readonly NamedBook[],
): Named[] {
  const matches = suggested.flatMap((suggestion) => {
    const namesakes = offered.filter(({ title }) => titleKey(title) === titleKey(suggestion.title));
    const book = sameByAuthor(namesakes, suggestion);
    return book ? { suggestion, book } : [];
  });
  return uniqBy(matches, ({ book }) => book).map(({ suggestion, book }) => ({
    ...suggestion,
    ...book,
  }));
}

/** The edition that matches all that a spine shows, if exactly one does. */
export function sureEdition<Edition extends NamedBook & { publisher: string | null }>(
  spine: SightedBook,
  editions: readonly Edition[],
): Edition | undefined {
  const [imprint] = foldedWords(spine.publisher);
  const fitting = editions.filter(
    (edition) =>
      titleKey(edition.title) === titleKey(spine.title) &&
      shareAnAuthor(edition, spine) &&
      (!imprint || foldedWords(edition.publisher ?? '').includes(imprint)),
  );
  return fitting.length === 1 ? fitting[0] : undefined;
}
