import type * as engine from '@rafta/sync';
import type { Entity } from '@rafta/types';

export type { IndexedBook, Library, RowUpdate } from '../library';
export { libraryOf, MemoryLibrary } from './MemoryLibrary';
export {
  openReplica,
  SHELF_ENTITIES,
  type LibraryReplica,
  type ReplicaDevice,
} from './openReplica';
export { devicePolicies, serverPolicies, stampEdits, SYNC_MODEL } from './policies';
export { changeIdsByAction, listRefusals, type RefusalCause, type RefusedAction } from './refusals';

export type RecordSource = engine.RecordSource<Entity>;
export type RefusedChange = engine.RefusedChange<Entity>;
