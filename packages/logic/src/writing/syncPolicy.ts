import { fieldStamp, isLive, parseStamp, type KindPolicy } from '@rafta/sync';
import type { Entity, SyncedRecord } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { derivedId } from '../ids';

/** When two devices rewrite one note, quote or review, the version that loses becomes a note. */
export const writingPolicy: KindPolicy<Entity> = {
  protectedText: {
    field: 'text',
    keepLoser({ fields: { bookId, page = null } }, { text, changeId, at }) {
      const id = derivedId('keptText', changeId);
      return { id, entity: 'note', entityId: id, at, set: { bookId, page, text } };
    },
  },
};

/** When it was last written or restored. */
function latestStamp(review: SyncedRecord | undefined): string {
  const [written, restored] = [fieldStamp(review, 'updatedAt'), fieldStamp(review, 'trashedAt')];
  return written > restored ? written : restored;
}

function trashEarlierReviews(reviews: SyncedRecord[]): SyncedRecord[] {
  const earlier = sortBy(reviews.filter(isLive), [latestStamp]);
  const stamp = latestStamp(earlier.pop());
  return earlier.map((review) => ({
    ...review,
    fields: { ...review.fields, trashedAt: parseStamp(stamp).at },
    stamps: { ...review.stamps, trashedAt: stamp },
  }));
}

/** A book shows one review, so restoring an old one sends the present one to the trash. */
export const reviewPolicy: KindPolicy<Entity> = {
  ...writingPolicy,
  siblingRule: { field: 'bookId', reconcile: trashEarlierReviews },
};
