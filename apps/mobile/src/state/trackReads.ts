import { routeReads, type VersionedLibrary } from '@rafta/logic/start';
import type { Library } from '@rafta/logic/sync';
import type { Entity } from '@rafta/types';

/** A view of the library that notes the version of each kind of record when it is first read. */
const recordingView = (source: VersionedLibrary, versions: Map<Entity, number>): Library =>
  routeReads(source, (entity) => {
    if (!versions.has(entity)) versions.set(entity, source.version(entity));
    return source;
  });

/**
 * Returns a function that gives the same view until a kind of record read through it has changed.
 * Whatever was memoized on the old view is then computed again, and the new view records its reads.
 */
export function trackReads(): (source: VersionedLibrary) => Library {
  let last: { source: VersionedLibrary; versions: Map<Entity, number>; view: Library } | undefined;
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
