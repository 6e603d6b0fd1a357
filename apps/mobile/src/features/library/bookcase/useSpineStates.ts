import type { Book } from '@rafta/types';
import { useDeferredValue, useState } from 'react';
import { useIsLocked } from '@/state/plan';
import type { Selection } from '../selection/useSelection';
import { useLentIds } from '@/entities/loan/useLentIds';
import { useMayMove } from '../useMayMove';

const NONE: ReadonlySet<string> = new Set();

/** What every row needs to draw its spines and answer touches on them. */
export interface SpineStates {
  markedId: string | undefined;
  lentIds: ReadonlySet<string>;
  selectedIds: ReadonlySet<string> | null;
  isLocked: (bookId: string) => boolean;
  onPress: (book: Book) => void;
  onHold: (book: Book) => boolean;
}

export function useSpineStates(
  selection: Selection,
  highlightedId: string | undefined,
): SpineStates {
  const { ids, press: onPress } = selection;
  const selectedIds = useDeferredValue(ids !== null) ? (ids ?? NONE) : null;
  const lentIds = useLentIds();
  const isLocked = useIsLocked();
  const mayMove = useMayMove();
  // Clear the highlight once the reader starts to arrange books.
  const [foundId, setFoundId] = useState<string>();
  const markedId = highlightedId === foundId || selectedIds ? undefined : highlightedId;

  const onHold = (book: Book): boolean => {
    setFoundId(highlightedId);
    return mayMove(book.id);
  };
  return { markedId, lentIds, selectedIds, isLocked, onPress, onHold };
}
