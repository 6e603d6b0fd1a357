export const ORDER_STEP = 1024;

/** Renumbering leaves at least this much between neighbours, so that it is not soon needed again. */
const MIN_RENUMBERED_STEP = 64;

interface Spacing {
  first: number;
  step: number;
}

function spacingBetween(low: number | undefined, high: number | undefined, count: number): Spacing {
  if (high === undefined) return { first: (low ?? 0) + ORDER_STEP, step: ORDER_STEP };
  if (low === undefined) return { first: high - count * ORDER_STEP, step: ORDER_STEP };
  const step = Math.floor((high - low) / (count + 1));
  return { first: low + step, step };
}

interface Insertion<T> {
  /** The order of the nth inserted item. */
  orderAt: (nth: number) => number;
  /** Neighbours that had to make way. Empty unless the gap had run out. */
  renumbered: { item: T; order: number }[];
}

/** Finds orders for `count` new items before `items[index]`, renumbering as few others as it can. */
export function insertionAt<T>(
  items: readonly T[],
  orderOf: (item: T) => number,
  index: number,
  count: number,
): Insertion<T> {
  const at = Math.max(0, Math.min(index, items.length));
  const bound = (position: number): number | undefined => {
    const item = items[position];
    return item === undefined ? undefined : orderOf(item);
  };

  for (let reach = 0; ; reach = reach * 2 + 1) {
    const start = Math.max(0, at - reach);
    const end = Math.min(items.length, at + reach);
    const size = end - start + count;
    const { first, step } = spacingBetween(bound(start - 1), bound(end), size);
    const exact = [first, step * (size + 1), first + step * size].every(Number.isSafeInteger);
    if (!exact || step < (reach === 0 ? 1 : MIN_RENUMBERED_STEP)) continue;

    const before = at - start;
    return {
      orderAt: (nth) => first + (before + nth) * step,
      renumbered: items
        .slice(start, end)
        .map((item, nth) => ({ item, order: first + (nth < before ? nth : nth + count) * step }))
        .filter(({ item, order }) => order !== orderOf(item)),
    };
  }
}
