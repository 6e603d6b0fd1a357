import {
  groupIntoTiers,
  openHeight,
  openView,
  orderedBooks,
  type OpenArea,
  type Tier,
} from '@rafta/logic/shelving';
import { bookcaseSize } from '@rafta/tokens';
import type { Bookcase } from '@rafta/types';
import { useMemo } from 'react';
import { useChildren, useLibraryValue } from '@/state/records';
import { drawnRows, FIRST_BOOK_X, rowEdgesOf, shelfHeightAt } from '../drag/boardGeometry';

const { board, flap, setback } = bookcaseSize;

interface RowLayout {
  tiers: Tier[];
  /** Set for a pile or a box, which is one tall row. */
  area: OpenArea | undefined;
  rowEdges: number[];
  /** How far down the focused book is. */
  focusY: number | undefined;
}

/** Where a bookcase's rows lie in its scrolling view. */
export function useRowLayout(
  { id, kind }: Bookcase,
  view: { width: number; height: number; scale: number },
  focusId: string | undefined,
): RowLayout {
  const { scale } = view;
  const shelves = useChildren('shelf', id);
  const tiers = useMemo(() => groupIntoTiers(shelves), [shelves]);
  const onlyId = shelves.length === 1 ? shelves[0]?.id : undefined;

  const width = (view.width - 2 * FIRST_BOOK_X) / scale;
  // A low pile stands at the foot of the view.
  const minHeight = kind === 'pile' ? (view.height - flap - board - setback) / scale : 0;
  const height = useLibraryValue((library) =>
    kind === 'shelves' || !onlyId
      ? 0
      : Math.max(minHeight, openHeight(kind, orderedBooks(library, onlyId), width)),
  );
  const area = useMemo(
    () => (kind === 'shelves' || height === 0 ? undefined : { kind, width, height }),
    [kind, width, height],
  );
  const rowEdges = useMemo(
    () => (area ? [flap, flap + area.height * scale + board] : rowEdgesOf(tiers, scale)),
    [area, tiers, scale],
  );

  const focusY = useLibraryValue((library) => {
    const shelfId = focusId && library.row('book', focusId)?.shelfId;
    const top = shelfId
      ? rowEdges[drawnRows(tiers).findIndex((row) => row.id === shelfId)]
      : undefined;
    if (!shelfId || top === undefined) return undefined;
    if (!area) return top + shelfHeightAt(scale) / 2;
    const box = openView(area, orderedBooks(library, shelfId)).find(
      ({ book }) => book.id === focusId,
    );
    return box && top + (area.height - box.y - box.height / 2) * scale;
  });
  return { tiers, area, rowEdges, focusY };
}
