import { MAX_PAGE, TEXT_LIMITS, type Edit, type Row } from '@rafta/types';
import * as z from 'zod';
import { typedNumber } from '../books';
import type { Library } from '../library';
import { compareKeys } from '../text';

export type WritingProblem = 'empty' | 'tooLong' | 'notAPage';

/** Text pasted from a PDF may hold NUL or half a character, which no record can store. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const typedProse = (limit: number): z.ZodString =>
  z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE, '').trim())
    .max(limit, 'tooLong');

/** Quotes and notes have one shape, and are both called passages. */
export type PassageKind = 'quote' | 'note';
export type Passage = Row<PassageKind>;
type PassageFields = Pick<Passage, 'text' | 'page'>;
export type TypedPassage = { text: string; page: string };

export const typedPassage = (passage?: PassageFields): TypedPassage => ({
  text: passage?.text ?? '',
  page: String(passage?.page ?? ''),
});

export const passageForm = (entity: PassageKind): z.ZodType<PassageFields, TypedPassage> =>
  z.object({
    text: typedProse(TEXT_LIMITS[entity]).min(1, 'empty'),
    page: z
      .string()
      .transform(typedNumber)
      .refine((page) => page === null || (page >= 0 && page <= MAX_PAGE), 'notAPage'),
  });

/** What an editor knew when it opened. */
export interface Opening<Values> {
  bookId: string;
  /** The record being edited, if there was one. */
  id?: string;
  /** The id for a new record. Chosen early, so that saving again after a crash makes no copy. */
  spareId: string;
  /** The stamp of the text that the reader started from. */
  base: string;
  original: Values;
}

/** Sends only what the reader changed. A passage deleted meanwhile is saved as a new one. */
export function writePassage(
  library: Library,
  entity: PassageKind,
  { bookId, id, spareId, base, original }: Opening<TypedPassage>,
  fields: PassageFields,
): Edit[] {
  if (id === undefined || !library.row(entity, id)) {
    return [{ entity, entityId: spareId, set: { bookId, ...fields } } as Edit];
  }
  const set = {
    ...(fields.text !== original.text && { text: fields.text }),
    ...(typedPassage(fields).page !== original.page && { page: fields.page }),
  };
  return Object.keys(set).length > 0 ? [{ entity, entityId: id, set, base } as Edit] : [];
}

const byAge = (a: Passage, b: Passage): number => compareKeys(a.createdAt, b.createdAt);

export const newestFirst = (passages: readonly Passage[]): Passage[] =>
  [...passages].sort((a, b) => byAge(b, a));

/** Those without a page come last. */
export const inPageOrder = (passages: readonly Passage[]): Passage[] =>
  [...passages].sort((a, b) => (a.page ?? Infinity) - (b.page ?? Infinity) || byAge(a, b));
