import { Replica, type ReplicaOptions } from '@rafta/sync';
import { ENTITIES, kindOf, LIMITS, type Entity } from '@rafta/types';
import { FIRST_CURSOR } from '@rafta/types/endpoints/sync';
import type { Rows } from '../library';
import { MemoryLibrary } from './MemoryLibrary';
import { SYNC_MODEL } from './policies';

export type LibraryReplica = Replica<Rows, MemoryLibrary>;

export type ReplicaDevice = Pick<
  ReplicaOptions<Rows, MemoryLibrary>,
  'storage' | 'now' | 'onChange' | 'pause' | 'beforeReady'
>;

const isAboutBook = (entity: Entity): boolean =>
  kindOf(entity).references.some(
    (target) => target.entity === 'book' || isAboutBook(target.entity),
  );

/** What shelves and lists of books show. These kinds load before what is written about each book. */
export const SHELF_ENTITIES = ENTITIES.filter(
  (entity) => entity === 'loan' || !isAboutBook(entity),
);

export const openReplica = (device: ReplicaDevice, model = SYNC_MODEL): Promise<LibraryReplica> =>
  Replica.open<Rows, MemoryLibrary>({
    ...device,
    model,
    library: new MemoryLibrary(model),
    loadFirst: SHELF_ENTITIES,
    firstCursor: FIRST_CURSOR,
    pushLimits: { maxChanges: LIMITS.changesPerPush, maxBytes: LIMITS.bytesPerPush },
  });
