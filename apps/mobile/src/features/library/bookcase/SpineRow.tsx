import {
  indexOnShelf,
  lengthOfFirst,
  orderedBooks,
  thicknessOf,
  type BoardRow,
} from '@rafta/logic/shelving';
import { bookcaseSize } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useLibraryValue } from '@/state/records';
import { EdgeScroll } from '../drag/EdgeScroll';
import { useRowDrag } from '../drag/useRowDrag';
import { useScroller } from '../drag/useScroller';
import { SpinesInView, type RowProps } from './SpinesInView';

interface Props extends RowProps {
  row: BoardRow;
  shelfId: string | null;
  name: string;
  /** Takes drops, but shows nothing. */
  folded?: boolean;
  /** In a back row. */
  shaded?: boolean;
  /** Stands after the last book. */
  bookend?: ReactNode;
}

/** The books of one shelf, or of the tray, which scroll sideways and can be lifted. */
export function SpineRow(props: Props): ReactElement {
  const { row, name, folded, bookend, ...content } = props;
  const { width, scale, drag, spines, shelfId } = content;
  const { focusId, onHold } = spines;

  const markLeft = useLibraryValue((library) => {
    const book = focusId ? library.row('book', focusId) : undefined;
    if (book?.shelfId !== shelfId) return undefined;
    const before = lengthOfFirst(orderedBooks(library, shelfId), indexOnShelf(library, book));
    return (before + thicknessOf(book) / 2) * scale;
  });
  const scroller = useScroller('x', width, markLeft);
  const { scrollRef, offset, from, to } = scroller;
  const gesture = useRowDrag(drag, { row, shelfId, scrollX: offset, scale, onHold });
  const bay = !folded && { height: bookcaseSize.bay * scale };

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View role="group" aria-label={name} collapsable={false} style={bay}>
        <Animated.ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
          {!folded && (
            <SpinesInView {...content} from={from} to={to} markLeft={markLeft} bookend={bookend} />
          )}
        </Animated.ScrollView>
        <EdgeScroll drag={drag} scroller={scroller} row={row} />
      </View>
    </GestureDetector>
  );
}
