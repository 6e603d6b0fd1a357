import { LIMITS, type Entity } from '@rafta/types';
import { uniq } from 'es-toolkit';
import { countGoneBooks } from '../books';
import type { Kept, Library } from '../library';
import { SEARCHED_ENTITIES } from '../search';
import { countUnplacedBooks } from '../shelving';
import { SHELF_ENTITIES } from '../sync';

/** The kinds whose rows a snapshot holds. */
export const KEPT_ENTITIES: readonly Entity[] = uniq([...SHELF_ENTITIES, ...SEARCHED_ENTITIES]);

/** What the first screens show of the library as a whole. */
export interface Summary extends Omit<Kept, 'opening' | 'searchTexts' | 'indexedBooks'> {
  counts: Partial<Record<Entity, number>>;
  firstBooks: readonly string[];
  ownBooks: number;
}

export const summaryOf = (library: Library): Summary => ({
  counts: Object.fromEntries(library.model.entities.map((each) => [each, library.count(each)])),
  firstBooks: library.firstBooks(LIMITS.freeBooks),
  ownBooks: library.ownBookCount(),
  unplacedBooks: countUnplacedBooks(library),
  goneBooks: countGoneBooks(library),
});
