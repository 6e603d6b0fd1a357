import { Replica, type ReplicaOptions } from '@rafta/sync';
import { LIMITS } from '@rafta/types';
import { FIRST_CURSOR } from '@rafta/types/endpoints/sync';
import type { Rows } from '../library';
import { MemoryLibrary } from './MemoryLibrary';
import { SYNC_MODEL } from './policies';

export type LibraryReplica = Replica<Rows, MemoryLibrary>;

/** Resolves once the first screen's shelves can be drawn; the other kinds load behind it. */
export const openReplica = (
  device: Pick<ReplicaOptions<Rows, MemoryLibrary>, 'storage' | 'now' | 'onChange'>,
  model = SYNC_MODEL,
): Promise<LibraryReplica> =>
  Replica.open<Rows, MemoryLibrary>({
    ...device,
    model,
    library: new MemoryLibrary(model),
    loadFirst: ['room', 'bookcase', 'shelf', 'book', 'loan', 'housemate'],
    firstCursor: FIRST_CURSOR,
    pushLimits: { maxChanges: LIMITS.changesPerPush, maxBytes: LIMITS.bytesPerPush },
  });
