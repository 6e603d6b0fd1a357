import { countUnplacedBooks } from '@rafta/logic/shelving';
import { bookcaseSize } from '@rafta/tokens';
import type { Bookcase } from '@rafta/types';
import { useMemo, useReducer, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useLibraryValue } from '@/state/records';
import { useLayout } from '@/theme';
import { BAY_INSET, bookScaleIn, trayHeightAt } from '../drag/boardGeometry';
import { DragLayer } from '../drag/DragLayer';
import { useBookDrag } from '../drag/useBookDrag';
import { useScroller } from '../drag/useScroller';
import type { Piece } from '../furniture/useFurnitureMenu';
import { PileOrBox } from './PileOrBox';
import { Shelves } from './Shelves';
import { Tray } from './Tray';
import { useRowLayout } from './useRowLayout';
import type { SpineStates } from './useSpineStates';

/** On a shorter screen, such as a phone on its side, the tray starts folded. */
const MIN_HEIGHT_FOR_TRAY = 3 * bookcaseSize.bay;

interface Props {
  bookcase: Bookcase;
  spines: SpineStates;
  width: number;
  height: number;
  onMenu: (piece: Piece) => void;
}

/** A bookcase, pile or box above the Unplaced tray, with books that can be dragged between them. */
export function BookcaseBoard({ bookcase, spines, width, height, onMenu }: Props): ReactElement {
  const [folded, toggleTray] = useReducer((was) => !was, height < MIN_HEIGHT_FOR_TRAY);
  const trayIsOpen = useLibraryValue((current) => countUnplacedBooks(current) > 0) && !folded;
  const scale = bookScaleIn(useLayout());
  const trayTop = height - trayHeightAt(scale, trayIsOpen);
  const view = { width, height: trayTop, scale };
  const { tiers, area, rowEdges, focusY } = useRowLayout(bookcase, view, spines.focusId);
  const board = useMemo(
    () => ({ width, height, trayTop, rowEdges }),
    [width, height, trayTop, rowEdges],
  );

  const scroller = useScroller('y', trayTop, focusY);
  const { scrollRef, offset, from, to } = scroller;
  const drag = useBookDrag(board, offset);
  const shared = { drag, spines, scale, width: width - 2 * BAY_INSET };
  const shelfId = tiers[0]?.front.id;

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {area && shelfId ? (
          <PileOrBox
            {...shared}
            shelfId={shelfId}
            name={bookcase.name}
            area={area}
            from={from}
            to={to}
          />
        ) : (
          <Shelves
            {...shared}
            bookcaseId={bookcase.id}
            tiers={tiers}
            rowEdges={rowEdges}
            from={from}
            to={to}
            onMenu={onMenu}
          />
        )}
      </Animated.ScrollView>
      <Tray {...shared} height={height - trayTop} open={trayIsOpen} onToggle={toggleTray} />
      <DragLayer drag={drag} scroller={scroller} />
    </>
  );
}
