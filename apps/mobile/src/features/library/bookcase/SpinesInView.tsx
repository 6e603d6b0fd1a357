import { layOutShelf, orderedBooks, spineOf } from '@rafta/logic/shelving';
import { bookcaseSize, size } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLibraryValue } from '@/state/records';
import { makeStyles } from '@/theme';
import type { BookDrag } from '../drag/useBookDrag';
import { SlidingSlot } from './SlidingSlot';
import { Spine } from './Spine';
import type { SpineStates } from './useSpineStates';

const { endPadding, spineRadius } = bookcaseSize;

/** What all the rows of a bookcase share. */
export interface RowProps {
  width: number;
  /** How much larger than on a phone the books are drawn. */
  scale: number;
  drag: BookDrag;
  spines: SpineStates;
}

interface Props extends RowProps {
  shelfId: string | null;
  from: number;
  to: number;
  markLeft: number | undefined;
  bookend: ReactNode;
}

/** The only subscriber to a row's books and gap, so that a move re-renders nothing else. */
export function SpinesInView(props: Props): ReactElement {
  const { width, scale, drag, spines, shelfId, from, to, markLeft, bookend } = props;
  const { markedId, lentIds, selectedIds, isLocked, onPress } = spines;
  const { t } = useTranslation('library');
  const styles = useStyles();
  const books = useLibraryValue((library) => orderedBooks(library, shelfId));

  const { lifted, gapIndex, touched } = useStore(
    drag.store,
    useShallow(({ lift, target }) => {
      const aimed = target?.shelfId === shelfId;
      const isOrigin = lift?.origin.shelfId === shelfId;
      return {
        lifted: aimed || isOrigin ? lift?.book : undefined,
        touched: isOrigin ? lift.origin : undefined,
        gapIndex: aimed ? target.index : undefined,
      };
    }),
  );
  const view = { from: from / scale, to: to / scale, lifted, gapIndex };
  const { slots, gapLeft, length } = layOutShelf(books, view);
  // A touch ends with the view that it began on, so that spine stays however far the row scrolls.
  if (lifted && touched && !slots.some(({ book }) => book.id === lifted.id)) {
    slots.push({ ...touched, book: lifted });
  }
  const gap = lifted && spineOf(lifted);
  const end = length * scale;
  // The length is an estimate until the end is drawn, and must not stop short of the mark.
  const reach = markLeft !== undefined && markLeft > to ? Math.max(end, markLeft + width) : end;

  return (
    <View style={{ width: reach + size.touch + 2 * endPadding }}>
      {gap && gapLeft !== undefined && (
        <SlidingSlot left={gapLeft * scale}>
          <View
            testID="gap"
            style={[styles.gap, { width: gap.thickness * scale, height: gap.height * scale }]}
          />
        </SlidingSlot>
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
            left={(inHand ? (gapLeft ?? left) : left) * scale}
            scale={scale}
            lent={lent}
            locked={locked}
            marked={book.id === markedId}
            selected={selectedIds?.has(book.id)}
            lifted={inHand}
            onPress={onPress}
          />
        );
      })}
      {bookend ? <SlidingSlot left={end}>{bookend}</SlidingSlot> : null}
    </View>
  );
}

const useStyles = makeStyles(({ accent }) => ({
  gap: {
    borderRadius: spineRadius,
    borderWidth: size.focusRing,
    borderStyle: 'dashed',
    borderColor: accent.text,
    backgroundColor: accent.tint,
  },
}));
