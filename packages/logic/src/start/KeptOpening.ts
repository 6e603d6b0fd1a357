import type { Pause, SortedTables, TableChanges } from '@rafta/sync';
import { createBookSorter, FIRST_LIST_VIEW, listBooks, openingOf } from '../books';
import type { Library } from '../library';

const KEY = 'books';

/** The first screen of All books in a snapshot, since sorting needs every book. */
export class KeptOpening {
  readonly table = 'opening';
  private readonly sort = createBookSorter(FIRST_LIST_VIEW.sort);

  /** May throw a `NotLoadedError`. */
  read(tables: SortedTables): unknown {
    return tables.range(this.table, KEY)[0]?.[1];
  }

  async changes(library: Library, pause: Pause): Promise<TableChanges> {
    const steps = this.sort(library.rows('book'));
    let step = steps.next();
    for (; !step.done; step = steps.next()) await pause();
    return new Map([[KEY, openingOf(listBooks(library, step.value, FIRST_LIST_VIEW))]]);
  }
}
