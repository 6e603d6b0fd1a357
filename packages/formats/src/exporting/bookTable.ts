import type { AppLanguage, Book, Row } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import Papa from 'papaparse';
import {
  BOOK_FIELDS,
  bookColumnsWith,
  CHOICE_NAMES,
  fieldText,
  isBookColumn,
  listText,
  typedList,
  type BookColumn,
} from '@rafta/logic/books';
import { stepThrough, type Steps } from '../files';
import { monthNamed } from '../importing/cells/dates';
import { GIVEN_UP_MARK } from '../importing/rows/history';
import type { Library } from '@rafta/logic/sync';
import { shelvedBooks, type ShelvedBooks } from './shelvedBooks';
import { TABLE_WORDS, type OtherColumn } from './tableWords';

type Value = string | number | null | undefined;

const COLUMNS = bookColumnsWith<OtherColumn>({
  pageCount: ['room', 'bookcase', 'shelf', 'status', 'currentPage', 'stars', 'finishedOn', 'reads'],
  tags: ['review', 'notes'],
});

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

function spanOf({ startedOn, finishedOn, finished, gaveUpOn }: Row<'read'>): string {
  const unfinished = gaveUpOn ? GIVEN_UP_MARK + gaveUpOn : '';
  return `${startedOn ?? '?'} → ${finished ? (finishedOn ?? '?') : unfinished}`.trim();
}

function detailOf(book: Book, name: BookColumn, language: AppLanguage): Value {
  const [value, text] = [book[name], fieldText(book, name)];
  if (!text) return null;
  if (value === true) return TABLE_WORDS[language].yes;
  const choices: Partial<Record<BookColumn, Record<string, string>>> = CHOICE_NAMES[language];
  const names = choices[name];
  if (names) return listText(typedList(text).map((key) => names[key] ?? key));
  return typeof value === 'number' && text === String(value) ? value : text;
}

function otherValuesOf(
  library: Library,
  book: Book,
  place: ShelvedBooks['place'],
  language: AppLanguage,
): Record<OtherColumn, Value> {
  const [review] = library.children('review', book.id);
  const reads = sortBy(library.children('read', book.id), ['createdAt']);
  const finishes = reads.flatMap((read) => (read.finished && read.finishedOn) || []).sort();
  const notes = sortBy(library.children('note', book.id), ['createdAt']);
  return {
    ...place,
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
export function* bookTable(
  library: Library,
  language: AppLanguage,
  /** In a household: names a book's owner, for a last column. */
  ownerName?: (ownerId: string | null) => string,
): Steps<string> {
  const { headers, owner, separator } = TABLE_WORDS[language];
  const header: string[] = COLUMNS.map((name) =>
    isBookColumn(name) ? BOOK_FIELDS[name].column[language] : headers[name],
  );
  if (ownerName) header.push(owner);
  const line = (cells: string[]): string =>
    `${Papa.unparse([cells], { delimiter: separator })}\r\n`;
  const lines = [BYTE_ORDER_MARK, line(header)];
  for (const { place, books } of shelvedBooks(library, language)) {
    yield* stepThrough(books, (book) => {
      const others = otherValuesOf(library, book, place, language);
      const values = COLUMNS.map((name) =>
        isBookColumn(name) ? detailOf(book, name, language) : others[name],
      );
      if (ownerName) values.push(ownerName(book.ownerId));
      lines.push(line(values.map(asCell)));
    });
    yield;
  }
  return lines.join('');
}
