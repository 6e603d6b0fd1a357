import type { Edit, Fields, Row } from '@rafta/types';
import type { Library } from '../library';
import { sortByText } from '../text';
import { FACETS, NO_ROOM, pruneFilter, type BookFilter } from './filters';

export interface SavedFilter {
  id: string;
  name: string;
  filter: BookFilter;
}

function filterOf(row: Row<'savedFilter'>): BookFilter {
  const filter: BookFilter = row.lent ? { lent: true } : {};
  for (const facet of FACETS) if (row[facet]) filter[facet] = row[facet];
  return row.unplaced ? { ...filter, roomId: NO_ROOM } : filter;
}

/** By name. One that names something gone is left out, since without that it would mean more books. */
export function savedFilters(library: Library): SavedFilter[] {
  const usable = library
    .rows('savedFilter')
    .map((row) => ({ id: row.id, name: row.name, filter: filterOf(row) }))
    .filter(({ filter }) => pruneFilter(library, filter) === filter);
  return sortByText(usable, ({ name }) => name);
}

export function createSavedFilter({ id, name, filter }: SavedFilter): Edit[] {
  const unplaced = filter.roomId === NO_ROOM;
  const values = Object.fromEntries(FACETS.map((facet) => [facet, filter[facet] ?? null]));
  const set: Partial<Fields<'savedFilter'>> = {
    ...values,
    ...(unplaced && { roomId: null }),
    name,
    unplaced,
    lent: filter.lent ?? false,
  };
  return [{ entity: 'savedFilter', entityId: id, set }];
}

export const isSameFilter = (a: BookFilter, b: BookFilter): boolean =>
  !a.lent === !b.lent && FACETS.every((facet) => a[facet] === b[facet]);
