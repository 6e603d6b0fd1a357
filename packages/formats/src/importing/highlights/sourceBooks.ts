import { splitSeriesSuffix, typedLine } from '@rafta/logic/books';
import { shareAnAuthor, workKeys } from '@rafta/logic/collection';
import { foldedWords } from '@rafta/logic/text';
import type { Book } from '@rafta/types';
import { union, uniq } from 'es-toolkit';
import { stepThrough, type Steps } from '../../files';
import { fingerprint } from '../../merging';
import { readNames } from '../cells/names';
import { clip, meansNothing } from '../cells/text';
import type { BookName, Highlight, HighlightFile } from './readers/HighlightFile';

/** A book of the file, with its title and authors as an e-book made from it would have them. */
export interface SourceBook extends Pick<Book, 'title' | 'authors' | 'series'> {
  /** One for each name under which the file has it. */
  keys: string[];
  /** Its title may be a file's name, with the author somewhere in it. */
  isFileName: boolean;
  highlights: Highlight[];
}

const MAX_TITLE_LENGTH = 500;
const MAX_NAME_LENGTH = 200;
const MAX_AUTHORS = 50;
const MAX_NAMESAKES_COMPARED = 20;

const EXTENSION = /(\.(k?epub|mobi|azw3?|kfx|pdf|fb2|djvu|docx?|txt|zip))+$/i;
/** A site's name that a download carries, and what follows the title in "Title -- Author -- Year". */
const DOWNLOAD_MARK =
  /[([] ?(z-lib[\w.]*|pdfdrive[\w.]*|[\w-]+\.(com|org|net)) ?[)\]]|^_[\w-]+\.com_| -- .* -- .*/gi;
const NO_AUTHOR =
  /^(unknown author|b[iİ]l[iİ]nmeyen( yazar)?|unbekannt|desconocido|inconnu|z-lib.*|[\w-]+\.(com|org|net))$/i;
/** Words joined by underscores, or by more hyphens or dots than a title such as "Catch-22" has. */
const RUN_TOGETHER = /^(?=\S+$)(.*_|([^-.]{2,}[-.]){3})/;
const AROUND_TITLE = [
  { pattern: /^(.+?) [-–—] (.+)$/, author: 1, title: 2 },
  { pattern: /^(.+) (?:[-–—]|by) (.+)$/i, author: 2, title: 1 },
  { pattern: /^(.+) \(([^()]+)\)$/, author: 2, title: 1 },
];

function authorsOf(written: string): string[] {
  const names = readNames(written.replaceAll('(Goodreads Author)', ''), 'any')
    .filter((name) => !meansNothing(name) && !NO_AUTHOR.test(name))
    .map((name) => clip(name, MAX_NAME_LENGTH).trim());
  return uniq(names).slice(0, MAX_AUTHORS);
}

/** "Stefan Zweig - Amok Koşucusu", by Stefan Zweig, is "Amok Koşucusu". */
function withoutAuthor(text: string, authors: readonly string[]): string {
  for (const { pattern, author, title } of AROUND_TITLE) {
    const parts = pattern.exec(text);
    if (!parts) continue;
    const [words, known] = [foldedWords(parts[author] ?? ''), foldedWords(authors.join(' '))];
    if (words.length > 0 && words.every((word) => known.includes(word)))
      return parts[title] ?? text;
  }
  return text;
}

/** "Sabahattin Ali Kuyucaklı Yusuf", where only an underscore or a hyphen stood between the two. */
function withoutRunInAuthor(text: string, [author = '']: readonly string[]): string {
  const words = text.split(' ');
  const count = author.split(' ').length;
  const sorted = (name: string): string => foldedWords(name).sort().join();
  const isAuthor = (part: string[]): boolean => sorted(part.join(' ')) === sorted(author);
  if (!author || words.length <= count) return text;
  if (isAuthor(words.slice(0, count))) return words.slice(count).join(' ');
  return isAuthor(words.slice(-count)) ? words.slice(0, -count).join(' ') : text;
}

function titleOf(written: string, authors: readonly string[]): string {
  const bare = written.replace(EXTENSION, '').replace(DOWNLOAD_MARK, '').trim();
  if (RUN_TOGETHER.test(bare))
    return withoutRunInAuthor(typedLine(bare.replace(/[-_.]/g, ' ')), authors);
  // A file's name cannot hold a colon, so "_ " stands for one.
  return withoutAuthor(typedLine(bare.replaceAll('_ ', ': ').replaceAll('_', ' ')), authors);
}

function describe(name: BookName): Omit<SourceBook, 'highlights'> {
  const written = clip(typedLine(name.title), MAX_TITLE_LENGTH).trim();
  const authors = authorsOf(name.author);
  const title = titleOf(written, authors) || written;
  return {
    ...splitSeriesSuffix(title),
    authors,
    keys: [fingerprint({ title: written, authors, isbn: null, publisher: null })],
    isFileName: authors.length === 0 || title !== written || /[-–—]/.test(written),
  };
}

/** The file's books. One that it has under several names is listed once. */
export function* sourceBooksOf(file: HighlightFile): Steps<SourceBook[]> {
  const books: SourceBook[] = [];
  const byTitle = new Map<string, SourceBook[]>();
  yield* stepThrough([...file.books.values()], ({ highlights, ...name }) => {
    const book = { ...describe(name), highlights };
    const key = workKeys(book).join();
    const namesakes = byTitle.get(key) ?? [];
    const same = namesakes.find(
      (other) => other.authors.length + book.authors.length === 0 || shareAnAuthor(other, book),
    );
    if (same) {
      same.keys = union(same.keys, book.keys);
      same.highlights = same.highlights.concat(highlights);
    } else {
      books.push(book);
      byTitle.set(key, [book, ...namesakes].slice(0, MAX_NAMESAKES_COMPARED));
    }
  });
  return books;
}
