import {
  booksTitledLike,
  booksTitledNearly,
  isSameWork,
  shareATitle,
  volumeInTitle,
  type Work,
} from '@rafta/logic/collection';
import { foldedWords } from '@rafta/logic/text';
import type { Book } from '@rafta/types';
import { range, sortBy } from 'es-toolkit';
import type { SourceBook } from './sourceBooks';

export interface BookMatch {
  book: Book;
  /** False where the author is unknown or the titles differ a little, so the reader should look. */
  isSure: boolean;
}

const MAX_WORDS_PER_NAME = 4;

/** Each way to take a file's name for an author and a title, in either order. */
function readingsOf(fileName: string): Work[] {
  const words = foldedWords(fileName.replace(/[([]\d{4}[)\]]|\[[^\]]*\]| by /gi, ' '));
  const reading = (title: string[], author: string[]): Work => ({
    title: title.join(' '),
    authors: [author.join(' ')],
  });
  return range(1, Math.max(1, Math.min(words.length, MAX_WORDS_PER_NAME + 1))).flatMap((count) => [
    reading(words.slice(count), words.slice(0, count)),
    reading(words.slice(0, -count), words.slice(-count)),
  ]);
}

/** "Dune Messiah Frank Herbert" is not "Dune", by a Messiah Frank Herbert. */
function namesOnlyAuthors({ authors = [] }: Work, book: Book): boolean {
  const known = foldedWords(book.authors.join(' '));
  return foldedWords(authors.join(' ')).every((word) =>
    known.some((name) => name.startsWith(word.slice(0, 2)) || word.startsWith(name)),
  );
}

/** Of several copies, the highlights were most likely made in the e-book. */
const likeliestCopy = (copies: Book[]): Book | undefined =>
  sortBy(copies, [({ format }) => Number(format !== 'ebook'), 'addedAt'])[0];

export function matchBook(books: readonly Book[], source: SourceBook): BookMatch | undefined {
  if (books.length === 0) return undefined;
  const namesakes = booksTitledLike(books, source).filter((book) => shareATitle(book, source));
  let book = likeliestCopy(namesakes.filter((other) => isSameWork(other, source)));
  for (const work of !book && source.isFileName ? readingsOf(source.title) : []) {
    book ??= likeliestCopy(
      booksTitledLike(books, work).filter(
        (other) => isSameWork(other, work) && namesOnlyAuthors(work, other),
      ),
    );
  }
  if (book) return { book, isSure: true };

  const volume = volumeInTitle(source.title)?.number;
  const possible = [
    ...namesakes.filter(({ authors }) => authors.length === 0 || source.authors.length === 0),
    ...booksTitledNearly(books, source).filter(
      ({ title }) => volumeInTitle(title)?.number === volume,
    ),
  ];
  const guess = likeliestCopy(possible);
  const isOneWork = guess && possible.every((other) => other === guess || isSameWork(other, guess));
  return isOneWork ? { book: guess, isSure: false } : undefined;
}
