/** The most items that are in order already, though others stand between them. Ties are in order. */
export function longestOrdered<Item extends { key: string }>(items: readonly Item[]): Item[] {
  interface Link {
    item: Item;
    previous: Link | undefined;
  }
  /** For each length, the subsequence that ends on the lowest key. */
  const ends: Link[] = [];
  for (const item of items) {
    let low = 0;
    let high = ends.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((ends[middle] as Link).item.key <= item.key) low = middle + 1;
      else high = middle;
    }
    ends[low] = { item, previous: ends[low - 1] };
  }
  const longest: Item[] = [];
  for (let link = ends.at(-1); link; link = link.previous) longest.push(link.item);
  return longest.reverse();
}
