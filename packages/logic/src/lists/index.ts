const MAX_INSERTIONS = 32;

type Compare<T> = (a: T, b: T) => number;

export interface Sorting<T> {
  source: readonly T[];
  sorted: readonly T[];
}

/** Where `item` stands, or would stand, in a sorted list. */
export function sortedIndex<T>(sorted: readonly T[], item: T, compare: Compare<T>): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle] as T, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Compares by identity, in one pass. An item that only moved may be both removed and added. */
export function diffLists<T>(
  before: readonly T[],
  after: readonly T[],
): [removed: T[], added: T[]] {
  if (before === after) return [[], []];
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (beforeEnd > 0 && afterEnd > 0 && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd -= 1;
    afterEnd -= 1;
  }
  const removed: T[] = [];
  let kept = 0;
  for (let index = 0; index < beforeEnd; index += 1) {
    if (kept < afterEnd && before[index] === after[kept]) kept += 1;
    else removed.push(before[index] as T);
  }
  return [removed, after.slice(kept, afterEnd)];
}

/** Sorts `source` by updating an earlier result if only a few items changed, and from scratch otherwise. */
export function resort<T>(source: readonly T[], compare: Compare<T>, earlier?: Sorting<T>): T[] {
  if (!earlier) return source.slice().sort(compare);
  const [removed, added] = diffLists(earlier.source, source);
  if (removed.length + added.length > MAX_INSERTIONS) return resort(source, compare);

  const sorted = earlier.sorted.slice();
  for (const item of removed) sorted.splice(sortedIndex(sorted, item, compare), 1);
  for (const item of added) sorted.splice(sortedIndex(sorted, item, compare), 0, item);
  return sorted;
}
