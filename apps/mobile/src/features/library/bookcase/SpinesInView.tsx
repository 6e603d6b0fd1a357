import { layOutShelf, orderedBooks, spineOf } from '@rafta/logic/shelving';
import { bookcaseSize, size } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLibraryValue } from '@/state/records';
import type { BookDrag } from '../drag/useBookDrag';
import { useLiftIn } from '../drag/useLiftIn';
import { GapOutline } from './GapOutline';
import { SlidingSlot } from './SlidingSlot';
import { Spine } from './Spine';
import type { SpineStates } from './useSpineStates';

const { endPadding } = bookcaseSize;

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
  shaded?: boolean;
  bookend: ReactNode;
}

/** The only subscriber to a row's books and gap, so that a move re-renders nothing else. */
export function SpinesInView(props: Props): ReactElement {
  const { width, scale, drag, spines, shelfId, from, to, markLeft, shaded, bookend } = props;
  const books = useLibraryValue((library) => orderedBooks(library, shelfId));
  const { lifted, origin, gapIndex, carrying } = useLiftIn(drag, shelfId);
  const view = { from: from / scale, to: to / scale, lifted, gapIndex };
  const { slots, gapLeft, length } = layOutShelf(books, view);
  // A touch ends with the view that it began on, so that spine stays however far the row scrolls.
  if (lifted && origin && !slots.some(({ book }) => book.id === lifted.id)) {
    slots.push({ book: lifted, index: origin.index, left: origin.corner.x / scale });
  }
  const gap = lifted && spineOf(lifted);
  const end = length * scale;
  // The length is an estimate until the end is drawn, and must not stop short of the mark.
  const reach = markLeft !== undefined && markLeft > to ? Math.max(end, markLeft + width) : end;

  return (
    <View style={{ width: reach + size.touch + 2 * endPadding }}>
      {gap && gapLeft !== undefined && (
        <SlidingSlot left={gapLeft * scale}>
          <GapOutline width={gap.thickness * scale} height={gap.height * scale} />
        </SlidingSlot>
      )}
      {slots.map(({ book, left }) => {
        const inHand = book.id === lifted?.id;
        return (
          <Spine
            key={book.id}
            {...spines.stateOf(book, carrying)}
            book={book}
            left={(inHand ? (gapLeft ?? left) : left) * scale}
            scale={scale}
            shaded={shaded}
            lifted={inHand}
          />
        );
      })}
      {bookend ? <SlidingSlot left={end}>{bookend}</SlidingSlot> : null}
    </View>
  );
}
