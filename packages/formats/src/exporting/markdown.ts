import type { Book, Row } from '@rafta/types';
import { createBookSorter } from '@rafta/logic/books';
import { stepThrough, type Steps } from '../files';
import type { Library } from '@rafta/logic/sync';
import { inPageOrder, type Passage } from '@rafta/logic/writing';

interface Words extends Record<'title' | 'review' | 'quotes' | 'notes', string> {
  page: (page: number) => string;
  feeling: (feeling: string) => string;
}

const MARKUP = /[\\`*_[\]<>#|~]|&(?=#?\w+;)/g;

/** Text that reads the same after Markdown is rendered, line breaks included. */
const literal = (text: string): string =>
  text
    .trim()
    .replace(MARKUP, '\\$&')
    .split(/\r\n?|\n/)
    .map((line) => line.trim().replace(/^(\d+(?=[.)](?: |$))|(?=[-+=]))/, '$1\\'))
    .join('\n')
    .replace(/([^\n])\n(?=[^\n])/g, '$1  \n');

const section = (heading: string, blocks: string[]): string[] =>
  blocks.length > 0 ? [`### ${heading}`, ...blocks] : [];

function reviewBlocks({ stars, feeling, text }: Row<'review'>, words: Words): string[] {
  const verdict = [stars && '★'.repeat(stars).padEnd(5, '☆'), feeling && words.feeling(feeling)];
  return [verdict.filter(Boolean).join(' · '), text].map(literal).filter(Boolean);
}

function bookBlocks(library: Library, book: Book, words: Words): string[] {
  const withPage = ({ text, page }: Passage): string =>
    literal(text) + (page === null ? '' : `  \n— ${words.page(page)}`);
  const reviews = library.children('review', book.id).flatMap((row) => reviewBlocks(row, words));
  const quotes = inPageOrder(library.children('quote', book.id)).map((quote) =>
    withPage(quote).replace(/^/gm, '> '),
  );
  const sections = [
    ...section(words.review, reviews),
    ...section(words.quotes, quotes),
    ...section(words.notes, inPageOrder(library.children('note', book.id)).map(withPage)),
  ];
  const byline = book.authors.length > 0 ? [`*${literal(book.authors.join(', '))}*`] : [];
  return sections.length > 0 ? [`## ${literal(book.title)}`, ...byline, ...sections] : [];
}

/** Every review, quote and note, book by book in alphabetical order. */
export function* writingsMarkdown(library: Library, words: Words): Steps<string> {
  const books = yield* createBookSorter('title')(library.rows('book'));
  const parts = [`# ${words.title}`];
  yield* stepThrough(books, (book) => {
    const blocks = bookBlocks(library, book, words);
    if (blocks.length > 0) parts.push(blocks.join('\n\n'));
  });
  return `${parts.join('\n\n')}\n`;
}
