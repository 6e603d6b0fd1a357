import type { Book } from '@rafta/types';
import { compact } from 'es-toolkit';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLentIds } from '@/entities/loan/useLentIds';
import { useIsLocked } from '@/state/plan';
import type { Selection } from '@/entities/selection/useSelection';
import { useMayChange } from '@/entities/selection/useMayChange';
import type { IsLit } from './useSpotlight';

const NONE: ReadonlySet<string> = new Set();

export interface SpineState {
  label: string;
  lent: boolean;
  locked: boolean;
  marked: boolean;
  /** Left out unless books are being selected. */
  selected: boolean | undefined;
  lit: boolean;
  dimmed: boolean;
  onPress: (book: Book) => void;
}

/** What every row needs to draw its spines and answer touches on them. */
export interface SpineStates {
  /** The book to scroll to. */
  focusId: string | undefined;
  focusOn: (bookId: string | undefined) => void;
  /** `carrying` says that the selected books are being dragged. */
  stateOf: (book: Book, carrying: boolean) => SpineState;
  onHold: (book: Book) => readonly string[];
}

export function useSpineStates(
  selection: Selection,
  highlightedId: string | undefined,
  isLit: IsLit,
): SpineStates {
  const { ids, press: onPress } = selection;
  const { t } = useTranslation(['library', 'furniture']);
  const selectedIds = useDeferredValue(ids !== null) ? (ids ?? NONE) : null;
  const lentIds = useLentIds();
  const isLocked = useIsLocked();
  const mayChange = useMayChange();
  // Clear the highlight once the reader starts to arrange books.
  const [foundId, setFoundId] = useState<string>();
  const [zoomedId, focusOn] = useState<string>();
  const markedId = highlightedId === foundId || selectedIds ? undefined : highlightedId;

  const stateOf = (book: Book, carrying: boolean): SpineState => {
    const lent = lentIds.has(book.id);
    const locked = isLocked(book.id);
    const lit = isLit?.(book) ?? false;
    const marked = book.id === markedId;
    const selected = selectedIds?.has(book.id);
    const dimmed = selected ? carrying : isLit !== null && !lit && !marked;
    const notes = [lent && t('lent'), locked && t('locked'), lit && t('furniture:spotlight.match')];
    const label = compact([book.title, ...notes]).join(', ');
    return { label, lent, locked, marked, selected, lit, dimmed, onPress };
  };
  const onHold = (book: Book): readonly string[] => {
    setFoundId(highlightedId);
    focusOn(undefined);
    if (!mayChange([book.id])) return [];
    return selectedIds?.has(book.id) ? [...selectedIds].filter((id) => !isLocked(id)) : [book.id];
  };
  return { focusId: zoomedId ?? markedId, focusOn, stateOf, onHold };
}
