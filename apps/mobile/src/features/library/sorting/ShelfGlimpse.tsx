import { spineOf } from '@rafta/logic/shelving';
import { bookcaseSize, woods } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { useLentIds } from '@/entities/loan/useLentIds';
import { SpineFace } from '@/entities/shelf/SpineFace';
import { makeStyles, useTheme } from '@/theme';

/** Enough of the thinnest spines to fill half a tablet's page. */
const NEIGHBOURS = 13;

interface Props {
  /** The whole shelf, with `book` in it. */
  books: readonly Book[];
  book: Book;
  /** Whether the book is to be taken out, or put in. */
  way: 'out' | 'in';
  scale?: number;
}

/** The stretch of a shelf around one book. The words beside it say the same. */
export function ShelfGlimpse({ books, book, way, scale = 1 }: Props): ReactElement {
  const styles = useStyles();
  const { accent, size, space } = useTheme();
  const lentIds = useLentIds();
  const index = books.findIndex(({ id }) => id === book.id);
  const spine = (each: Book): ReactElement => (
    <SpineFace
      key={each.id}
      title={each.title}
      look={spineOf(each)}
      scale={scale}
      outline={lentIds.has(each.id)}
    />
  );
  return (
    <View aria-hidden style={[styles.shelf, { height: bookcaseSize.bay * scale + space.xl }]}>
      <View style={[styles.side, styles.left]}>
        {index <= NEIGHBOURS && <View style={styles.upright} />}
        {books.slice(Math.max(0, index - NEIGHBOURS), index).map(spine)}
      </View>
      <View style={[styles.marked, way === 'in' && styles.gap]}>
        {spine(book)}
        <View style={styles.arrow}>
          <Icon
            icon={way === 'in' ? ArrowDown : ArrowUp}
            size={size.iconSmall}
            color={accent.onSolid}
          />
        </View>
      </View>
      <View style={styles.side}>{books.slice(index + 1, index + 1 + NEIGHBOURS).map(spine)}</View>
    </View>
  );
}

const useStyles = makeStyles(({ accent, radius, scheme, size, space }) => ({
  shelf: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderBottomWidth: bookcaseSize.side,
    borderColor: woods[scheme].frame,
    backgroundColor: woods[scheme].back,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: size.border },
  left: { justifyContent: 'flex-end' },
  upright: { flexGrow: 1, alignSelf: 'stretch', backgroundColor: woods[scheme].frame },
  marked: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    marginHorizontal: space.xs,
    padding: space.xxs,
    borderRadius: radius.xs,
    borderWidth: size.focusRing,
    borderColor: accent.text,
  },
  gap: { borderStyle: 'dashed' },
  arrow: {
    position: 'absolute',
    top: -space.md,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: accent.solid,
  },
}));
