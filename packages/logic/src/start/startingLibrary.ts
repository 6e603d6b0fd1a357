import { NotLoadedError, SnapshotRows, type SortedTables } from '@rafta/sync';
import { LIMITS, type Entity } from '@rafta/types';
import type { Kept, Library, Rows } from '../library';
import { SHELF_ENTITIES, type LibraryReplica } from '../sync';
import { KEPT_ENTITIES, type Summary } from './contents';
import { routeReads, type VersionedLibrary } from './routeReads';

/** More would hold up a frame, so a longer list waits for the replica, which loads in slices. */
const MAX_LISTED_ROWS = 1000;
const NO_ROWS: readonly never[] = [];

interface Sources {
  replica: LibraryReplica;
  tables: SortedTables;
  summary: Summary;
  opening: Kept['opening'];
  searchTexts: Kept['searchTexts'];
  indexedBooks: Kept['indexedBooks'];
  onRead: () => void;
}

/**
 * The library while its replica loads. A read gives what the loaded replica will give, or throws a
 * `NotLoadedError`.
 */
export function startingLibrary(sources: Sources): VersionedLibrary {
  const { replica, tables, summary, opening, searchTexts, indexedBooks, onRead } = sources;
  const { library } = replica;
  const rows = new SnapshotRows<Rows>(library.model, tables);

  function waitFor(entity?: Entity): never {
    const comesFirst = entity && SHELF_ENTITIES.includes(entity);
    throw new NotLoadedError(comesFirst ? replica.loadFirst() : replica.loadRest());
  }

  function stored(entity?: Entity): SnapshotRows<Rows> {
    if (tables.isDamaged || (entity && !KEPT_ENTITIES.includes(entity))) waitFor(entity);
    return rows;
  }

  function count(entity: Entity, targetId?: string | null): number {
    const total = summary.counts[entity] ?? 0;
    if (targetId === undefined || total === 0) return total;
    return stored(entity).countChildren(entity, targetId);
  }

  function list<E extends Entity>(entity: E, targetId?: string | null): readonly Rows[E][] {
    if (count(entity) === 0) return NO_ROWS;
    const isLong = count(entity) > MAX_LISTED_ROWS && count(entity, targetId) > MAX_LISTED_ROWS;
    return isLong ? waitFor(entity) : stored(entity).list(entity, targetId);
  }

  function* readOneByOne<Item>(items: Iterable<Item>): Generator<Item> {
    for (const item of items) {
      onRead();
      yield item;
    }
  }

  const kept: Kept = {
    ...summary,
    opening() {
      onRead();
      return tables.isDamaged ? undefined : opening();
    },
    searchTexts(entity) {
      onRead();
      stored();
      return readOneByOne(searchTexts(entity));
    },
    indexedBooks(query) {
      onRead();
      stored();
      return indexedBooks(query);
    },
  };
  const snapshot: Library = {
    model: library.model,
    get kept() {
      return replica.isLoaded ? undefined : kept;
    },
    row: (entity, id) => stored(entity).row(entity, id),
    rows: (entity) => list(entity),
    children: list,
    count,
    firstBooks: (wanted) => (wanted === LIMITS.freeBooks ? summary.firstBooks : waitFor('book')),
    ownBookCount: () => summary.ownBooks,
    hiddenRow: waitFor,
    hiddenRows: waitFor,
    record: waitFor,
    referrers: waitFor,
    textStamp: waitFor,
  };
  return Object.assign(
    routeReads(snapshot, (entity) => {
      onRead();
      return replica.loaded.has(entity) ? library : snapshot;
    }),
    // Nothing changes until all is loaded, and then the replica's own library takes over.
    { version: () => 0 },
  );
}
