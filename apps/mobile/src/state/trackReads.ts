import type { Library, MemoryLibrary } from '@rafta/logic/sync';
import type { Entity } from '@rafta/types';

/** A view of the library that notes the version of each kind of record when it is first read. */
function recordingView(source: MemoryLibrary, versions: Map<Entity, number>): Library {
  function read(entity: Entity): Library {
    if (!versions.has(entity)) versions.set(entity, source.version(entity));
    return source;
  }
  return {
    row: (entity, id) => read(entity).row(entity, id),
    rows: (entity) => read(entity).rows(entity),
    children: (entity, ...parent) => read(entity).children(entity, ...parent),
    count: (entity, ...parent) => read(entity).count(entity, ...parent),
    hiddenRow: (entity, id) => read(entity).hiddenRow(entity, id),
    hiddenRows: (entity) => read(entity).hiddenRows(entity),
    record: (entity, id) => read(entity).record(entity, id),
    referrers: (entity, id) => read(entity).referrers(entity, id),
    model: source.model,
    ownBookCount: () => read('book').ownBookCount(),
    firstBooks: (count) => read('book').firstBooks(count),
    textStamp: (entity, id) => read(entity).textStamp(entity, id),
  };
}

/**
 * Returns a function that gives the same view until a kind of record read through it has changed.
 * Whatever was memoized on the old view is then computed again, and the new view records its reads.
 */
export function trackReads(): (source: MemoryLibrary) => Library {
  let last: { source: MemoryLibrary; versions: Map<Entity, number>; view: Library } | undefined;
  return (source) => {
    const hasChanged = ([entity, version]: [Entity, number]): boolean =>
      source.version(entity) !== version;
    if (last?.source !== source || [...last.versions].some(hasChanged)) {
      const versions = new Map<Entity, number>();
      last = { source, versions, view: recordingView(source, versions) };
    }
    return last.view;
  };
}
