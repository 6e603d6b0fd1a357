import type { AppLanguage, Book, Row } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import Papa from 'papaparse';
import { listText } from '@rafta/logic/books';
import { stepThrough, type Steps } from '../files';
import { monthNamed } from '../importing/cells/dates';
import type { Library } from '@rafta/logic/sync';
import { shelvedBooks, type ShelvedBooks } from './shelvedBooks';
import { TABLE_WORDS, type TableColumn } from './tableWords';

type Value = string | number | null | undefined;

const BYTE_ORDER_MARK = '\ufeff';
const FORMULA = /^'*\s*[=+\-@]/;
const NUMBER_LIKE = /^[\d\s.,:/%()$€₺E+-]{1,40}$|^(true|false|doğru|yanlış)$/i;
const DATE_LIKE = /^[\d\s./-]{0,12}(\p{L}{3,9})[\d\s.,/-]{0,12}$/u;

/**
 * Keeps text from a spreadsheet's cleverness: "1984" and "1 Mayıs" would become a number and a
 * date, an ISBN would be rounded, and "=…" would be run.
 */
function asCell(value: Value): string {
  if (typeof value !== 'string') return String(value ?? '');
  const wouldConvert = NUMBER_LIKE.test(value) || monthNamed(DATE_LIKE.exec(value)?.[1] ?? '');
  if (wouldConvert) return `="${value}"`;
  return FORMULA.test(value) ? `'${value}` : value;
}

const spanOf = ({ startedOn, finishedOn, finished }: Row<'read'>): string =>
  `${startedOn ?? '?'} → ${finished ? (finishedOn ?? '?') : ''}`.trim();

function valuesOf(
  library: Library,
  book: Book,
  place: ShelvedBooks['place'],
  language: AppLanguage,
): Record<TableColumn, Value> {
  const [review] = library.children('review', book.id);
  const reads = sortBy(library.children('read', book.id), ['createdAt']);
  const finishes = reads.flatMap((read) => (read.finished && read.finishedOn) || []).sort();
  const notes = sortBy(library.children('note', book.id), ['createdAt']);
  return {
    ...book,
    ...place,
    authors: listText(book.authors),
    translators: listText(book.translators),
    tags: listText(book.tags),
    status: TABLE_WORDS[language].statuses[book.status],
    currentPage: book.currentPage || null,
    stars: review?.stars,
    finishedOn: finishes.at(-1),
    reads: reads.map(spanOf).join('; '),
    review: review?.text,
    notes: notes.map((note) => note.text).join('\n\n'),
  };
}

/** One row a book, as CSV that Excel in that language opens with a double click. */
export function* bookTable(library: Library, language: AppLanguage): Steps<string> {
  const { headers, separator } = TABLE_WORDS[language];
  const columns = Object.keys(headers) as TableColumn[];
  const line = (cells: string[]): string =>
    `${Papa.unparse([cells], { delimiter: separator })}\r\n`;
  const lines = [BYTE_ORDER_MARK, line(Object.values(headers))];
  for (const { place, books } of shelvedBooks(library)) {
    yield* stepThrough(books, (book) => {
      const values = valuesOf(library, book, place, language);
      lines.push(line(columns.map((column) => asCell(values[column]))));
    });
    yield;
  }
  return lines.join('');
}
