import { MemoryLibrary, type Library, type RowUpdate } from '@rafta/logic/sync';
import type { Entity, Row } from '@rafta/types';
import { activeReplica, onReplicaChange } from './activeReplica';
import { useValueInSight } from './useValueInSight';

const SIGNED_OUT = new MemoryLibrary();
const memory = (): MemoryLibrary => activeReplica()?.library ?? SIGNED_OUT;

export const currentLibrary: () => Library = memory;

export const onRowUpdates = (listener: (updates: RowUpdate[]) => void): (() => void) =>
  onReplicaChange((updates) => {
    if (updates.length > 0) listener(updates);
  });

let heldRedraws: Set<() => void> | undefined;

/** Until the function that it gives is called, changes are saved but screens are not told of them. */
export function holdRedraws(): () => void {
  const held = (heldRedraws ??= new Set());
  return () => {
    heldRedraws = undefined;
    for (const redraw of held) redraw();
  };
}

const onChangeToDraw = (redraw: () => void): (() => void) =>
  onReplicaChange(() => (heldRedraws ? heldRedraws.add(redraw) : redraw()));

/** A value read from the library, which must keep its identity while nothing changes. */
export const useLibraryValue = <Value>(read: (library: Library) => Value): Value =>
  useValueInSight(onChangeToDraw, () => read(memory()));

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

/** Shelves and books are there from the first screen; the other entities follow a moment later. */
export const useLoaded = (...entities: Entity[]): boolean =>
  useLibraryValue(() => entities.every((entity) => activeReplica()?.loaded.has(entity)));

const views = new WeakMap<MemoryLibrary, Map<string, { version: number; view: Library }>>();

function viewOf(library: MemoryLibrary, entities: Entity[]): Library {
  const version = entities.reduce((sum, entity) => sum + library.version(entity), 0);
  const held = views.get(library)?.get(entities.join());
  if (held?.version === version) return held.view;
  const view = Object.create(library) as Library;
  views.set(library, new Map(views.get(library)).set(entities.join(), { version, view }));
  return view;
}

/** The library, as a new object whenever one of these entities changes, so it can key a memo. */
export const useLibrary = (...entities: Entity[]): Library =>
  useLibraryValue(() => viewOf(memory(), entities));
