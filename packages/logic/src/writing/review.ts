import { TEXT_LIMITS, type Edit, type Row } from '@rafta/types';
import { pickBy } from 'es-toolkit';
import * as z from 'zod';
import { derivedId } from '../ids';
import type { Library } from '../library';
import { typedProse, type Opening } from './passages';

/** What a review offers. Its `feeling` holds one of these keys, or the reader's own word. */
export const FEELINGS = [
  'moved',
  'inspired',
  'delighted',
  'comforted',
  'gripped',
  'thoughtful',
  'nostalgic',
  'sad',
  'unsettled',
  'angry',
  'confused',
  'bored',
] as const;

export type Feeling = (typeof FEELINGS)[number];

export const isFeeling = (word: string): word is Feeling => FEELINGS.includes(word as Feeling);

export type ReviewFields = Pick<Row<'review'>, 'feeling' | 'text' | 'stars'>;

export const NO_REVIEW: ReviewFields = { feeling: '', text: '', stars: null };

const isBlankReview = ({ feeling, text, stars }: ReviewFields): boolean =>
  feeling === '' && text === '' && stars === null;

export const reviewForm: z.ZodType<ReviewFields, ReviewFields> = z.object({
  feeling: typedProse(TEXT_LIMITS.feeling),
  text: typedProse(TEXT_LIMITS.review),
  stars: z.number().nullable(),
});

/** Derived, so that devices write one review. A new one leaves a deleted one in the trash. */
export function reviewIdOf(library: Library, bookId: string): string {
  const [review] = library.children('review', bookId);
  if (review) return review.id;
  let id = derivedId('review', bookId);
  while (library.record('review', id)) id = derivedId('review', id);
  return id;
}

export function reviewOf(library: Library, bookId: string): Row<'review'> | undefined {
  const [review] = library.children('review', bookId);
  return review && !isBlankReview(review) ? review : undefined;
}

/** Sends only what the reader changed, or all of it if the review was deleted meanwhile. */
export function writeReview(
  library: Library,
  { bookId, base, original }: Omit<Opening<ReviewFields>, 'spareId'>,
  fields: ReviewFields,
  updatedAt: string,
): Edit[] {
  const before = reviewOf(library, bookId) ? original : NO_REVIEW;
  const changed = pickBy(fields, (value, name) => value !== before[name]);
  if (Object.keys(changed).length === 0) return [];
  const set = { ...changed, bookId, updatedAt };
  return [{ entity: 'review', entityId: reviewIdOf(library, bookId), set, base }];
}
