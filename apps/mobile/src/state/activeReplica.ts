import type { LibraryReplica, RowUpdate } from '@rafta/logic/sync';
import { ENTITIES } from '@rafta/types';

type Listener = (updates: RowUpdate[]) => void;

let active: LibraryReplica | null = null;
const listeners = new Set<Listener>();

/** The signed-in account's replica. */
export const activeReplica = (): LibraryReplica | null => active;

/** Calls back when anything in the replica changes, even just its queue. Returns an unsubscribe. */
export function onReplicaChange(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function notifyListeners(updates: RowUpdate[]): void {
  for (const listener of listeners) listener(updates);
}

const everyRow = (replica: LibraryReplica | null, side: 'before' | 'after'): RowUpdate[] =>
  ENTITIES.flatMap(
    (entity) => replica?.library.rows(entity).map((row) => ({ entity, [side]: row })) ?? [],
  ) as RowUpdate[];

/** Reports every row as gone or new, so that no index keeps the previous account's rows. */
export function setActiveReplica(replica: LibraryReplica | null): void {
  const gone = everyRow(active, 'before');
  active = replica;
  notifyListeners(gone.concat(everyRow(replica, 'after')));
}
