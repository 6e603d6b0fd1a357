import { openView, orderedBooks, withBookAt, type OpenArea } from '@rafta/logic/shelving';
import { bookcaseSize, woods } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Text } from '@/components/text/Text';
import { useLibraryValue } from '@/state/records';
import { makeStyles } from '@/theme';
import { BAY_INSET } from '../drag/boardGeometry';
import { useLiftIn } from '../drag/useLiftIn';
import { useRowDrag } from '../drag/useRowDrag';
import { BoxFrame } from './BoxFrame';
import { GapOutline } from './GapOutline';
import { SlidingSlot } from './SlidingSlot';
import { Spine } from './Spine';
import type { RowProps } from './SpinesInView';

const { board, flap, floor, setback } = bookcaseSize;

interface Props extends RowProps {
  shelfId: string;
  name: string;
  area: OpenArea;
  /** The part of its height to draw. */
  from: number;
  to: number;
}

/** A pile on the floor, or an open box. Its books can be lifted as those on a shelf can. */
export function PileOrBox(props: Props): ReactElement {
  const { drag, spines, scale, shelfId, name, area } = props;
  const styles = useStyles();
  const scrollX = useSharedValue(0);
  const gesture = useRowDrag(drag, {
    row: 0,
    shelfId,
    scrollX,
    scale,
    area,
    onHold: spines.onHold,
  });
  const books = (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        role="group"
        aria-label={name}
        collapsable={false}
        style={{ height: area.height * scale + setback }}
      >
        <Spines {...props} />
      </View>
    </GestureDetector>
  );
  if (area.kind === 'box') return <BoxFrame>{books}</BoxFrame>;
  return (
    <View style={styles.pile}>
      <View style={styles.floor} />
      {books}
    </View>
  );
}

function Spines({ drag, spines, scale, shelfId, area, from, to }: Props): ReactElement {
  const { t } = useTranslation('furniture');
  const styles = useStyles();
  const books = useLibraryValue((library) => orderedBooks(library, shelfId));
  const { lifted, gapIndex, carrying } = useLiftIn(drag, shelfId);
  const boxes = openView(area, lifted ? withBookAt(books, lifted, gapIndex) : books);
  const gap = gapIndex === undefined ? undefined : boxes[gapIndex];
  const inView = boxes.filter(({ y, height }) => {
    const foot = flap + (area.height - y) * scale;
    return foot > from && foot - height * scale < to;
  });
  const boxOf = new Map(inView.map((box) => [box.book.id, box]));
  // Screen readers go through a pile from its top. A drag must not reorder the views under it.
  const inReadingOrder = area.kind === 'pile' ? books.slice().reverse() : books;

  return (
    <>
      {books.length === 0 && (
        <View style={styles.empty}>
          <Text variant="small" tone="muted" align="center">
            {t(`empty.${area.kind}`)}
          </Text>
        </View>
      )}
      {gap && (
        <SlidingSlot left={gap.x * scale} bottom={gap.y * scale}>
          <GapOutline width={gap.width * scale} height={gap.height * scale} />
        </SlidingSlot>
      )}
      {inReadingOrder.map((book) => {
        const box = boxOf.get(book.id);
        const inHand = book.id === lifted?.id;
        if (!box && !inHand) return null;
        return (
          <Spine
            key={book.id}
            {...spines.stateOf(book, carrying)}
            book={book}
            left={(box?.x ?? 0) * scale}
            bottom={(box?.y ?? 0) * scale}
            scale={scale}
            lying={area.kind === 'pile'}
            lifted={inHand}
          />
        );
      })}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme, size, space }) => ({
  pile: { paddingTop: flap, paddingHorizontal: BAY_INSET, paddingBottom: board },
  floor: {
    position: 'absolute',
    left: BAY_INSET,
    right: BAY_INSET,
    bottom: board - floor,
    height: 2 * floor,
    borderRadius: radius.xs,
    borderBottomWidth: floor,
    borderColor: woods[scheme].frame,
    backgroundColor: woods[scheme].floor,
  },
  empty: {
    margin: 'auto',
    maxWidth: size.sidebar,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
