import type { Book } from '@rafta/types';
import { uniq } from 'es-toolkit';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { BookItemProps } from '@/entities/book/BookRow';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useMayChange } from './useMayChange';

interface Scope {
  shown: readonly Book[];
  all: readonly Book[];
}

export interface Selection {
  /** In the order that they were picked; `null` while books are not being selected. */
  ids: ReadonlySet<string> | null;
  /** In the order shown. */
  books: readonly Book[];
  setIds: (ids: ReadonlySet<string> | null) => void;
  /** A tap on a book opens it, or picks it while selecting. */
  press: (book: Book) => void;
  toggle: (book: Book) => void;
  hasAll: boolean;
  /** Undefined until the list has its books. */
  selectAll: (() => void) | undefined;
  setScope: (scope: Scope | undefined) => void;
}

/** A screen's selection. The list that shows the books also calls `useSelectable`. */
export function useSelection(): Selection {
  const navigation = useNavigation();
  const mayChange = useMayChange();
  const isLocked = useIsLocked();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const [scope, setScope] = useState<Scope>();
  // Keeps `press` the same, so that starting to select need not draw every book again at once.
  const selecting = useRef(false);
  useLayoutEffect(() => void (selecting.current = ids !== null));

  const books = useMemo(
    () => uniq(scope?.shown.filter(({ id }) => ids?.has(id) && !isLocked(id)) ?? []),
    [ids, isLocked, scope],
  );
  if (ids && scope && books.length < ids.size) {
    const staying = new Set(books.map(({ id }) => id));
    setIds(staying.size > 0 ? new Set([...ids].filter((id) => staying.has(id))) : null);
  }

  const toggle = ({ id }: Book): void => {
    if (!mayChange([id])) return;
    setIds((current) => {
      const next = new Set(current);
      return next.delete(id) ? next : next.add(id);
    });
  };
  const press = (book: Book): void =>
    selecting.current ? toggle(book) : navigation.navigate('Book', { bookId: book.id });
  const selectAll = (): void => {
    const all = uniq(scope?.all.map(({ id }) => id) ?? []);
    const open = mayChange(all) ? all : all.filter((id) => !isLocked(id));
    setIds(new Set([...(ids ?? []), ...open]));
  };
  const hasAll =
    books.length > 0 && Boolean(scope?.all.every(({ id }) => ids?.has(id) || isLocked(id)));
  return { ids, books, setIds, press, toggle, hasAll, selectAll: scope && selectAll, setScope };
}

/**
 * Tells a selection which books are shown, in their order, and which of them "Select all" takes. A
 * book that leaves the list leaves the selection. Both lists must keep their identity.
 */
export function useSelectable(
  { ids, setScope }: Selection,
  shown: readonly Book[] | undefined,
  all?: readonly Book[],
): void {
  const isSelecting = ids !== null;
  useLayoutEffect(() => {
    if (!isSelecting || !shown) return undefined;
    setScope({ shown, all: all ?? shown });
    return () => setScope(undefined);
  }, [all, isSelecting, setScope, shown]);
}

/** The props of a row or a tile whose book can be selected. */
export const selectableItem = (selection: Selection, book: Book): BookItemProps => ({
  book,
  selected: selection.ids?.has(book.id),
  onPress: () => selection.press(book),
  onLongPress: () => selection.toggle(book),
});
