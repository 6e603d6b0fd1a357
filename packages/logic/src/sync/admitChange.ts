import type { Change } from '@rafta/types';
import { applyChange } from './applyChange';
import type { BookRoll } from './BookRoll';
import { checkChange } from './checkChange';
import type { RecordStore } from './recordStore';
import type { Refusal } from './Refusal';

/** Applies a change if the records and the plan allow it; otherwise says why not. */
export function admitChange(
  store: RecordStore,
  change: Change,
  books: BookRoll,
  lapsedAt: number | null,
): Refusal | null {
  const refusal = checkChange(store, change) ?? books.check(store, change, lapsedAt);
  if (refusal) return refusal;
  books.track(store, change);
  applyChange(store, change);
  return null;
}
