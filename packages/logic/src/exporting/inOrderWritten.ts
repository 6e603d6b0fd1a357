import { sortBy } from 'es-toolkit';

export const inOrderWritten = <Item extends { createdAt: string }>(
  items: readonly Item[],
): Item[] => sortBy(items, [(item) => item.createdAt]);
