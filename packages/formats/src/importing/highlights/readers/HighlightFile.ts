import { LIMITS, MAX_PAGE } from '@rafta/types';
import { FileError } from '../../../files';
import { clip, visibleText } from '../../cells/text';
import { isGarbled } from '../../rows/RowCells';

/** A passage that the reader marked, or a note that they typed. */
export interface Highlight {
  /** Its row in a table, or its number among the file's entries. */
  row: number;
  isNote: boolean;
  text: string;
  page: number | null;
  /** The e-reader's first and last location. A location is never a page. */
  from: number | null;
  to: number | null;
  /** As the file writes it. */
  date: string;
}

/** A book as the file names it. */
export interface BookName {
  title: string;
  author: string;
}

export type HighlightSkip =
  'bookmark' | 'clippingLimit' | 'noText' | 'heading' | 'discarded' | 'unreadable';

type FileEntry = Partial<Pick<Highlight, 'from' | 'to' | 'date'>> & {
  passage?: string;
  note?: string;
  page?: string;
};

const pageOf = (text = ''): number | null =>
  /^\s*\d+\s*$/.test(text) && Number(text) <= MAX_PAGE ? Number(text) || null : null;

/** What a file of highlights holds, gathered by book. */
export class HighlightFile {
  readonly books = new Map<string, BookName & { highlights: Highlight[] }>();
  /** The rows that give nothing, by cause. */
  readonly skipped = new Map<HighlightSkip, number[]>();
  /** The filled columns that a quote has no field for. */
  leftOut: string[] = [];
  /** Text that shows the file to be in another encoding. */
  garbled: { row: number; value: string } | undefined;

  constructor(readonly app: 'Kindle' | 'KOReader' | 'Readwise') {}

  skip(row: number, cause: HighlightSkip): void {
    if (!this.skipped.get(cause)?.push(row)) this.skipped.set(cause, [row]);
  }

  add(row: number, name: BookName, entry: FileEntry): void {
    const { from = null, to = null, date = '' } = entry;
    const passage = entry.passage ? visibleText(entry.passage) : '';
    const note = entry.note ? visibleText(entry.note) : '';
    if (!passage && !note) return this.skip(row, 'noText');
    const highlights = this.highlightsOf(row, name);
    if (!highlights) return this.skip(row, 'unreadable');
    const page = pageOf(entry.page);
    if (passage) highlights.push({ row, isNote: false, text: passage, page, from, to, date });
    if (note) highlights.push({ row, isNote: true, text: note, page, from, to, date });
    this.checkEncoding(row, passage + note);
  }

  private highlightsOf(row: number, name: BookName): Highlight[] | undefined {
    const key = `${name.title}\n${name.author}`;
    const known = this.books.get(key);
    if (known) return known.highlights;
    const [title, author] = [visibleText(name.title), visibleText(name.author)];
    if (!title) return undefined;
    if (this.books.size === LIMITS.booksPerReader) throw new FileError('file_too_long');
    this.checkEncoding(row, `${title} ${author}`);
    const highlights: Highlight[] = [];
    this.books.set(key, { title, author, highlights });
    return highlights;
  }

  private checkEncoding(row: number, text: string): void {
    if (this.garbled || !isGarbled(text)) return;
    this.garbled = { row, value: clip(text.split(/\s/).find(isGarbled) ?? '', 60) };
  }
}
