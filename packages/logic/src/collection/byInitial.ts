import type { Book } from '@rafta/types';
import { memoize, union } from 'es-toolkit';
import { foldedWords } from '../text';

const ARTICLE = /^(?:the|an?) /i;

/** Empty for a quotation mark and the like. */
const foldLetter = memoize((letter: string): string => foldedWords(letter)[0]?.[0] ?? '');

type Lookup = (books: readonly Book[], key: string) => Book[];

/**
 * Gives the books with a text that may start as a key does. Every row of a search asks for its own
 * verdict, so the books are grouped once for as long as they stay the same.
 */
function lookupByInitial(textsOf: (book: Book) => readonly string[]): Lookup {
  const cache = new WeakMap<readonly Book[], Map<string, Book[]>>();

  function group(books: readonly Book[]): Map<string, Book[]> {
    const groups = new Map<string, Book[]>();
    const add = (letter: string, book: Book): void => {
      const initial = foldLetter(letter);
      if (!groups.get(initial)?.push(book)) groups.set(initial, [book]);
    };
    books.forEach((book) =>
      textsOf(book).forEach((text) => {
        add(text.charAt(0), book);
        if (ARTICLE.test(text)) add(text.charAt(text.indexOf(' ') + 1), book);
      }),
    );
    cache.set(books, groups);
    return groups;
  }

  return (books, key) => {
    const groups = cache.get(books) ?? group(books);
    return union(groups.get(key.charAt(0)) ?? [], groups.get('') ?? []);
  };
}

export const byTitleInitial = lookupByInitial(({ title, originalTitle }) =>
  originalTitle ? [title, originalTitle] : [title],
);

export const bySeriesInitial = lookupByInitial(({ series }) => series.map(({ name }) => name));
