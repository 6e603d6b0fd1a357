import { layOutShelf, lengthOfFirst, spineOf, type BoardRow } from '@rafta/logic/shelving';
import { bookcaseSize, size } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { makeStyles } from '../../../theme';
import { EdgeScroll } from '../drag/EdgeScroll';
import type { BookDrag } from '../drag/useBookDrag';
import { useRowDrag } from '../drag/useRowDrag';
import { useScroller } from '../drag/useScroller';
import { Sliding } from './Sliding';
import { Spine } from './Spine';
import type { SpineStates } from './useSpineStates';

const { bay, endPadding, spineRadius } = bookcaseSize;

export interface RowProps {
  books: readonly Book[];
  width: number;
  drag: BookDrag;
  spines: SpineStates;
}

interface Props extends RowProps {
  row: BoardRow;
  shelfId: string | null;
  name: string;
  /** Stands after the last book. */
  bookend?: ReactNode;
}

/** The books of one shelf, or of the tray. Only those in view are drawn. */
export function SpineRow(props: Props): ReactElement {
  const { books, width, drag, spines, row, shelfId, name, bookend } = props;
  const { markedId, lentIds, selectedIds, isLocked, onHold, onPress } = spines;
  const { t } = useTranslation('library');
  const styles = useStyles();

  const markLeft = useMemo(() => {
    const index = markedId && shelfId ? books.findIndex(({ id }) => id === markedId) : -1;
    return index < 0 ? undefined : lengthOfFirst(books, index) + size.touch / 2;
  }, [books, markedId, shelfId]);
  const scroller = useScroller('x', width, markLeft);
  const { scrollRef, offset, from, to } = scroller;
  const gesture = useRowDrag(drag, { row, shelfId, scrollX: offset, onHold });

  const { lifted, gapIndex, scrolls, touched } = useStore(
    drag.store,
    useShallow(({ lift, target, landing }) => {
      const aimed = target?.shelfId === shelfId;
      const isOrigin = lift?.origin.shelfId === shelfId;
      return {
        lifted: aimed || isOrigin ? lift?.book : undefined,
        touched: isOrigin && !landing ? lift.origin : undefined,
        gapIndex: aimed ? target.index : undefined,
        scrolls: aimed && !landing,
      };
    }),
  );
  const { slots, gapLeft, length } = layOutShelf(books, { from, to, lifted, gapIndex });
  if (lifted && touched && !slots.some(({ book }) => book.id === lifted.id)) {
    slots.push({ ...touched, book: lifted });
  }
  const gap = lifted && spineOf(lifted);
  // The length is an estimate until the end is drawn, and must not stop short of the mark.
  const reach =
    markLeft !== undefined && markLeft > to ? Math.max(length, markLeft + width) : length;

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View role="group" aria-label={name} collapsable={false} style={styles.bay}>
        <Animated.ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
          <View style={{ width: reach + size.touch + 2 * endPadding }}>
            {gap && gapLeft !== undefined && (
              <Sliding left={gapLeft}>
                <View
                  testID="gap"
                  style={[styles.gap, { width: gap.thickness, height: gap.height }]}
                />
              </Sliding>
            )}
            {slots.map(({ book, left }) => {
              const lent = lentIds.has(book.id);
              const locked = isLocked(book.id);
              const inHand = book.id === lifted?.id;
              const label = [book.title, lent && t('lent'), locked && t('locked')];
              return (
                <Spine
                  key={book.id}
                  book={book}
                  label={label.filter(Boolean).join(', ')}
                  left={inHand ? (gapLeft ?? left) : left}
                  lent={lent}
                  locked={locked}
                  marked={book.id === markedId}
                  selected={selectedIds?.has(book.id)}
                  lifted={inHand}
                  onPress={onPress}
                />
              );
            })}
            {bookend ? <Sliding left={length}>{bookend}</Sliding> : null}
          </View>
        </Animated.ScrollView>
        {scrolls && <EdgeScroll drag={drag} scroller={scroller} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ accent }) => ({
  bay: { height: bay },
  gap: {
    borderRadius: spineRadius,
    borderWidth: size.focusRing,
    borderStyle: 'dashed',
    borderColor: accent.text,
    backgroundColor: accent.tint,
  },
}));
