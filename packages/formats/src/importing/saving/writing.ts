import { TEXT_LIMITS } from '@rafta/types';
import { mapValues } from 'es-toolkit';
import { clip } from '../cells/text';
import type { ImportedBook } from '../rows/entry';

/** What an import writes of its own, in the reader's language: captions, and names for furniture. */
export type ImportWords = Record<keyof ImportedBook['asides'] | 'room' | 'bookcase', string>;

/** All of a row that becomes notes. */
export type NoteSources = Pick<ImportedBook, 'notes' | 'asides' | 'kept'>;

const ASIDES = ['subtitle', 'volume', 'rating', 'contributors'] as const;

/** A review too long for its field is kept whole, as a note. */
export const reviewTextOf = ({ review }: ImportedBook): string =>
  review.length <= TEXT_LIMITS.review ? review : '';

export function noteSourcesOf(book: ImportedBook): NoteSources {
  return reviewTextOf(book) === book.review
    ? book
    : { ...book, notes: [book.review, ...book.notes] };
}

export function splitIntoNotes(text: string): string[] {
  const head = clip(text, TEXT_LIMITS.note);
  return head ? [head, ...splitIntoNotes(text.slice(head.length))] : [];
}

export function noteTexts({ notes, asides, kept }: NoteSources, words: ImportWords): string[] {
  const captioned = ASIDES.filter((name) => asides[name]).map(
    (name) => `${words[name]}: ${asides[name]}`,
  );
  return [...notes, [...captioned, ...kept].join('\n')].flatMap(splitIntoNotes);
}

export const hasNotes = ({ notes, asides, kept }: NoteSources): boolean =>
  notes.length + kept.length > 0 || ASIDES.some((name) => asides[name]);

const linesOf = (text: string): string[] => text.split('\n').map((line) => line.trim());

/**
 * What a book's notes do not say yet. They are compared by line, since an exported table joins
 * them, and without captions, since those may be in another language.
 */
export function unwritten(sources: NoteSources, held: readonly string[]): NoteSources {
  if (held.length === 0 || !hasNotes(sources)) return sources;
  const lines = new Set(['', ...held.flatMap(linesOf)]);
  const isNew = (text: string): boolean => linesOf(text).some((line) => !lines.has(line));
  const isCaptioned = (value: string): boolean =>
    held.some((text) => `${text}\n`.includes(`: ${value}\n`));
  return {
    notes: sources.notes.flatMap(splitIntoNotes).filter(isNew),
    asides: mapValues(sources.asides, (value) => (isCaptioned(value) ? '' : value)),
    kept: sources.kept.filter(isNew),
  };
}
