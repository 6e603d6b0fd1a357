import { longestOrdered } from '../sorting/longestOrdered';

/** The most items whose positions rise, by the reshelving guide's rule for the fewest moves. */
export const inOrder = <Item>(items: readonly Item[], positionOf: (item: Item) => number): Item[] =>
  longestOrdered(
    items.map((item) => ({ item, key: String(positionOf(item)).padStart(6, '0') })),
  ).map(({ item }) => item);
