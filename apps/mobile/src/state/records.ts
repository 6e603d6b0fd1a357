import type { VersionedLibrary } from '@rafta/logic/start';
import { MemoryLibrary, type Library, type RowUpdate } from '@rafta/logic/sync';
import type { Entity, Row } from '@rafta/types';
import { useState } from 'react';
import { activeLibrary, activeReplica, onReplicaChange } from './activeReplica';
import { trackReads } from './trackReads';
import { useFocusedStore } from './useFocusedStore';

const SIGNED_OUT = new MemoryLibrary();
const memory = (): VersionedLibrary => activeLibrary() ?? SIGNED_OUT;

/** Before `useLoaded`, it throws for what no screen has read yet. */
export const currentLibrary: () => Library = memory;

export const onRowUpdates = (listener: (updates: RowUpdate[]) => void): (() => void) =>
  onReplicaChange((updates) => {
    if (updates.length > 0) listener(updates);
  });

let heldRedraws: Set<() => void> | undefined;

/** Changes are saved, but screens are not redrawn until the returned function is called. */
export function holdRedraws(): () => void {
  const held = (heldRedraws ??= new Set());
  return () => {
    heldRedraws = undefined;
    for (const redraw of held) redraw();
  };
}

const subscribe = (redraw: () => void): (() => void) =>
  onReplicaChange(() => (heldRedraws ? heldRedraws.add(redraw) : redraw()));

/** A selector, run after every change. Its result must keep its identity while nothing changes. */
export const useLibraryValue = <Value>(read: (library: Library) => Value): Value =>
  useFocusedStore(subscribe, () => read(memory()));

export const useRow = <E extends Entity>(entity: E, id?: string | null): Row<E> | undefined =>
  useLibraryValue((library) => (id ? library.row(entity, id) : undefined));

export const useRows = <E extends Entity>(entity: E): readonly Row<E>[] =>
  useLibraryValue((library) => library.rows(entity));

export const useChildren = <E extends Entity>(
  entity: E,
  parentId: string | null,
): readonly Row<E>[] => useLibraryValue((library) => library.children(entity, parentId));

export const useCount = (entity: Entity, parentId?: string | null): number =>
  useLibraryValue((library) => library.count(entity, parentId));

/** False while a snapshot stands in for the records. Until then, a hook that reads them may suspend. */
export function useLoaded(): boolean {
  return useLibraryValue(() => activeReplica()?.isLoaded ?? false);
}

/** The library, as a new object whenever a kind of record that was read through it changes. */
export function useLibrary(): Library {
  const [viewOf] = useState(trackReads);
  return useLibraryValue(() => viewOf(memory()));
}
