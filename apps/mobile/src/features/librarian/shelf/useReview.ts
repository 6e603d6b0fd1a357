import type { SightedBook } from '@rafta/types/endpoints/librarian';
import { useState } from 'react';

/** The reader's work on a photo's books. The records are by a book's position in the photo. */
export interface Review {
  spines: SightedBook[];
  ticks: Record<number, boolean>;
  declinedEditions: Record<number, boolean>;
  shelfId: string | null;
}

/** By answer, so that a review lasts exactly as long as the answer does. */
const reviews = new WeakMap<SightedBook[], Review>();

function reviewOf(seen: SightedBook[], shelfId: string | null): Review {
  const review = reviews.get(seen) ?? { spines: seen, ticks: {}, declinedEditions: {}, shelfId };
  reviews.set(seen, review);
  return review;
}

export function useReview(
  seen: SightedBook[],
  initialShelfId: string | null,
): [Review, (change: Partial<Review>) => void] {
  const [review, setReview] = useState(() => reviewOf(seen, initialShelfId));

  function update(change: Partial<Review>): void {
    const changed = { ...reviewOf(seen, initialShelfId), ...change };
    reviews.set(seen, changed);
    setReview(changed);
  }
  return [review, update];
}
