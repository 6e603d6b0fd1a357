import type { Book } from '@rafta/types';
import type { NamedBook, SightedBook } from '@rafta/types/endpoints/librarian';
import { shareAnAuthor } from '../collection';
import { foldedWords } from '../text';

const titleKey = (title: string): string =>
  foldedWords(title)
    .join(' ')
    .replace(/^(the|an?) /, '') || title;

/**
 * For each named book, a copy that the reader owns. The title decides alone only where one side
 * names no author. It yields after every book, so that a large library can be read in slices.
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
  return named.map((wanted) => {
    const copies = byTitle.get(titleKey(wanted.title)) ?? [];
    return (
      copies.find((copy) => shareAnAuthor(copy, wanted)) ??
      copies.find((copy) => copy.authors.length === 0 || wanted.authors.length === 0)
    );
  });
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
