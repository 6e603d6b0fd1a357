import type { Book } from '@rafta/types';
import { useLayoutEffect, useRef, useState } from 'react';
import { useNavigation } from '@/lib/navigation';
import { useMayMove } from '../useMayMove';

export interface Selection {
  /** In the order that they were picked; `null` while books are not being selected. */
  ids: ReadonlySet<string> | null;
  setIds: (ids: ReadonlySet<string> | null) => void;
  /** A tap on a book opens it, or picks it while selecting. */
  press: (book: Book) => void;
  toggle: (book: Book) => void;
}

export function useSelection(): Selection {
  const navigation = useNavigation();
  const mayMove = useMayMove();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  // Keeps `press` the same, so that starting to select need not draw every book again at once.
  const selecting = useRef(false);
  useLayoutEffect(() => void (selecting.current = ids !== null));

  const toggle = ({ id }: Book): void => {
    if (!mayMove(id)) return;
    setIds((current) => {
      const next = new Set(current);
      return next.delete(id) ? next : next.add(id);
    });
  };
  const press = (book: Book): void =>
    selecting.current ? toggle(book) : navigation.navigate('Book', { bookId: book.id });
  return { ids, setIds, press, toggle };
}
