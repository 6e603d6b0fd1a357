import { createShelf, locateShelves, SHELF_COUNT, unplacedBooks } from '@rafta/logic/shelving';
import { bookcaseSize } from '@rafta/tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/controls/Button';
import { useLibrary, useLibraryValue, useRow } from '@/state/records';
import { save } from '@/state/save';
import { makeStyles, useLayout } from '@/theme';
import { BAY_INSET, bookScaleIn, measureBoard } from '../drag/boardGeometry';
import { DragLayer } from '../drag/DragLayer';
import { useBookDrag } from '../drag/useBookDrag';
import { useScroller } from '../drag/useScroller';
import type { Piece } from '../furniture/useFurnitureMenu';
import type { Selection } from '../selection/useSelection';
import { BookcaseFrame } from './BookcaseFrame';
import { DrawnShelf } from './DrawnShelf';
import { Tray } from './Tray';
import { useSpineStates } from './useSpineStates';

/** On a shorter screen, such as a phone on its side, the tray starts folded. */
const MIN_HEIGHT_FOR_TRAY = 3 * bookcaseSize.bay;

interface Props {
  bookcaseId: string;
  /** A book to scroll to and mark. */
  highlightedId: string | undefined;
  selection: Selection;
  width: number;
  height: number;
  onMenu: (piece: Piece) => void;
}

/** A bookcase above the Unplaced tray, with books that can be dragged between them. */
export function BookcaseBoard(props: Props): ReactElement {
  const { bookcaseId, highlightedId, selection, width, height, onMenu } = props;
  const { t } = useTranslation('library');
  const styles = useStyles();
  const library = useLibrary();
  const shelves = locateShelves(library, bookcaseId);
  const shelfCount = library.count('shelf', bookcaseId);
  const [folded, toggleTray] = useReducer((was) => !was, height < MIN_HEIGHT_FOR_TRAY);
  const trayIsOpen = useLibraryValue((current) => unplacedBooks(current).length > 0) && !folded;
  const scale = bookScaleIn(useLayout());
  const board = useMemo(
    () => measureBoard({ width, height }, scale, shelfCount, trayIsOpen),
    [width, height, scale, shelfCount, trayIsOpen],
  );
  const topOf = (row: number): number => board.firstShelfTop + row * board.shelfHeight;

  const spines = useSpineStates(selection, highlightedId);
  const marked = useRow('book', spines.markedId);
  const markedRow = shelves.findIndex(({ shelf }) => shelf.id === marked?.shelfId);
  const scroller = useScroller(
    'y',
    board.trayTop,
    markedRow < 0 ? undefined : topOf(markedRow + 0.5),
  );
  const { scrollRef, offset, from, to } = scroller;
  const drag = useBookDrag(board, offset);
  const shared = { drag, spines, scale, width: width - 2 * BAY_INSET };

  return (
    <>
      <Animated.ScrollView ref={scrollRef} showsVerticalScrollIndicator={false}>
        <BookcaseFrame>
          {shelves.map((place, row) => (
            <DrawnShelf
              key={place.shelf.id}
              {...shared}
              place={place}
              row={row}
              inView={topOf(row + 1) > from && topOf(row) < to}
              onMenu={onMenu}
            />
          ))}
          {shelfCount < SHELF_COUNT.max && (
            <Button
              compact
              variant="muted"
              icon={Plus}
              label={t('addShelf')}
              onPress={() => save((current) => createShelf(current, bookcaseId))}
              style={styles.addShelf}
            />
          )}
        </BookcaseFrame>
      </Animated.ScrollView>
      <Tray {...shared} height={height - board.trayTop} open={trayIsOpen} onToggle={toggleTray} />
      <DragLayer drag={drag} scroller={scroller} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  addShelf: { alignSelf: 'center', marginBottom: space.lg },
}));
