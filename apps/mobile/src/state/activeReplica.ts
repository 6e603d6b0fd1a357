import type { DeviceLibrary } from '@rafta/logic/start';
import type { LibraryReplica, RowUpdate } from '@rafta/logic/sync';
import { ENTITIES } from '@rafta/types';

type Listener = (updates: RowUpdate[]) => void;

let active: DeviceLibrary | null = null;
const listeners = new Set<Listener>();

/** The signed-in account's replica. */
export const activeReplica = (): LibraryReplica | null => active?.replica ?? null;

export const activeLibrary = (): DeviceLibrary['library'] | undefined => active?.library;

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
export function setActiveLibrary(opened: DeviceLibrary | null): void {
  const gone = everyRow(activeReplica(), 'before');
  active = opened;
  notifyListeners(gone.concat(everyRow(activeReplica(), 'after')));
}
