import type { RowUpdate } from '@rafta/logic/sync';
import { ENTITIES } from '@rafta/types';
import type { Replica } from './replica/Replica';

type Listener = (updates: RowUpdate[]) => void;

let active: Replica | null = null;
const listeners = new Set<Listener>();

/** The signed-in account's replica. */
export const activeReplica = (): Replica | null => active;

/** Calls back when anything in the replica changes, if only its queue. Returns the way to stop. */
export function onReplicaChange(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function announce(updates: RowUpdate[]): void {
  for (const listener of listeners) listener(updates);
}

const everyRow = (replica: Replica | null, side: 'before' | 'after'): RowUpdate[] =>
  ENTITIES.flatMap(
    (entity) => replica?.library.rows(entity).map((row) => ({ entity, [side]: row })) ?? [],
  ) as RowUpdate[];

/** Announces every row as gone or new, so that no index carries one account into the next. */
export function setActiveReplica(replica: Replica | null): void {
  const gone = everyRow(active, 'before');
  active = replica;
  announce(gone.concat(everyRow(replica, 'after')));
}
