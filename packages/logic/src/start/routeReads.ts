import type { Entity } from '@rafta/types';
import type { Library } from '../library';

export interface VersionedLibrary extends Library {
  /** Changes whenever a row of this kind does. */
  version(entity: Entity): number;
}

/** A library that passes each read to the one that `libraryOf` gives for its kind of record. */
export const routeReads = (
  source: Pick<Library, 'model' | 'kept'>,
  libraryOf: (entity: Entity) => Library,
): Library => ({
  model: source.model,
  get kept() {
    return source.kept;
  },
  row: (entity, id) => libraryOf(entity).row(entity, id),
  rows: (entity) => libraryOf(entity).rows(entity),
  children: (entity, targetId) => libraryOf(entity).children(entity, targetId),
  count: (entity, targetId) => libraryOf(entity).count(entity, targetId),
  hiddenRow: (entity, id) => libraryOf(entity).hiddenRow(entity, id),
  hiddenRows: (entity) => libraryOf(entity).hiddenRows(entity),
  record: (entity, id) => libraryOf(entity).record(entity, id),
  referrers: (entity, id) => libraryOf(entity).referrers(entity, id),
  firstBooks: (count) => libraryOf('book').firstBooks(count),
  ownBookCount: () => libraryOf('book').ownBookCount(),
  textStamp: (entity, id) => libraryOf(entity).textStamp(entity, id),
});
