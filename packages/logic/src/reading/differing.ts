/** What is left of two lists without their common ends. Unchanged rows keep identity and order. */
export function differing<Item>(
  before: readonly Item[],
  after: readonly Item[],
): [gone: Item[], come: Item[]] {
  if (before === after) return [[], []];
  const most = Math.min(before.length, after.length);
  let head = 0;
  while (head < most && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < most && before[before.length - 1 - tail] === after[after.length - 1 - tail])
    tail += 1;
  return [before.slice(head, before.length - tail), after.slice(head, after.length - tail)];
}
