import { lengthOfFirst, layOutShelf, spineOf } from '@rafta/logic/shelving';
import type { SortedRow } from '@rafta/logic/sorting';
import { compareKeys } from '@rafta/logic/text';
import { bookcaseSize, motion, TIGHT_TEXT_SCALE, woods } from '@rafta/tokens';
import type { Book, ShelfSort } from '@rafta/types';
import { clamp, uniq, uniqBy } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Segmented } from '@/components/controls/Segmented';
import { Meta } from '@/components/text/Meta';
import { useLentIds } from '@/entities/loan/useLentIds';
import { rowName } from '@/entities/shelf/placeNames';
import { SpineFace } from '@/entities/shelf/SpineFace';
import { makeStyles } from '@/theme';

const { bay, board, endPadding, miniScale, side } = bookcaseSize;
const STAGES = ['present', 'sorted'] as const;
type Stage = (typeof STAGES)[number];
/** A shelf too long for this runs off the edge. */
const MIN_SCALE = 0.16;

interface Props {
  rows: readonly SortedRow[];
  by: ShelfSort;
}

/** One bookcase at a time, whose spines slide between where they are and where they will be. */
export function SortPreview({ rows, by }: Props): ReactElement {
  const { t } = useTranslation('sorting');
  const styles = useStyles();
  const still = useReducedMotion();
  const [stage, setStage] = useState<Stage>(still ? 'sorted' : 'present');
  const [width, setWidth] = useState(0);
  const [chosenId, setChosenId] = useState<string>();
  const bookcases = uniqBy(
    rows.map(({ place }) => place.bookcase),
    ({ id }) => id,
  );
  const shownId = (bookcases.find(({ id }) => id === chosenId) ?? bookcases[0])?.id;

  useEffect(() => {
    if (still) return undefined;
    const timer = setTimeout(() => setStage('sorted'), motion.pulse);
    return () => clearTimeout(timer);
  }, [still]);

  return (
    <View style={styles.preview}>
      <Segmented
        label={t('preview.label')}
        options={STAGES.map((value) => ({ value, label: t(`preview.${value}`) }))}
        value={stage}
        onChange={setStage}
      />
      {bookcases.length > 1 && (
        <ChipRow bleed label={t('preview.bookcase')}>
          {bookcases.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === shownId} onPress={() => setChosenId(id)} />
          ))}
        </ChipRow>
      )}
      <View style={styles.frame}>
        <View
          style={styles.back}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Shelves
              key={shownId}
              rows={rows.filter(({ place }) => place.bookcase.id === shownId)}
              by={by}
              stage={stage}
              width={width}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function Shelves({
  rows,
  by,
  stage,
  width,
}: Props & { stage: Stage; width: number }): ReactElement {
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const lentIds = useLentIds();
  const longest = Math.max(
    ...rows.flatMap((row) => STAGES.map((each) => lengthOfFirst(row[each], Infinity))),
  );
  const scale = clamp((width - 2 * endPadding) / longest, MIN_SCALE, 1);
  const rowHeight = Math.round(bay * Math.max(scale, miniScale));

  const spinesAt = (at: Stage): [string, { book: Book; x: number; y: number }][] =>
    rows.flatMap((row, nth) =>
      layOutShelf(row[at], { from: 0, to: width / scale }).slots.map(
        ({ book, left }): [string, { book: Book; x: number; y: number }] => [
          book.id,
          { book, x: endPadding + left * scale, y: nth * (rowHeight + board) + rowHeight },
        ],
      ),
    );
  // A book that comes from another bookcase, or leaves for one, waits beyond the edge.
  const spines = new Map([
    ...spinesAt(stage === 'sorted' ? 'present' : 'sorted').map(
      ([id, spine]) => [id, { ...spine, x: width }] as const,
    ),
    ...spinesAt(stage),
  ]);
  const nameOf = (book: Book | undefined): string | undefined =>
    (by === 'author' ? book?.authors[0] : by === 'publisher' ? book?.publisher : null) ??
    book?.title;

  return (
    <>
      {rows.map((row) => (
        <View key={row.place.shelf.id} style={[styles.board, { marginTop: rowHeight }]}>
          <Meta
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.name}
            parts={[
              { name: rowName(t, row.place) },
              { name: uniq([row[stage][0], row[stage].at(-1)].map(nameOf)).join(' – ') },
            ]}
          />
        </View>
      ))}
      <View aria-hidden style={styles.spines}>
        {[...spines.values()]
          // Reordering the views would cut their transitions short.
          .sort((a, b) => compareKeys(a.book.id, b.book.id))
          .map((spine) => (
            <MovingSpine
              key={spine.book.id}
              {...spine}
              scale={scale}
              lent={lentIds.has(spine.book.id)}
            />
          ))}
      </View>
    </>
  );
}

interface SpineProps {
  book: Book;
  /** Its bottom left corner. */
  x: number;
  y: number;
  scale: number;
  lent: boolean;
}

function MovingSpine({ book, x, y, scale, lent }: SpineProps): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const look = spineOf(book);
  const height = look.height * Math.max(scale, miniScale);
  const isLettered = scale === 1;
  return (
    <Animated.View
      testID="preview-spine"
      style={[
        styles.spine,
        !still && transitions.slide,
        {
          width: look.thickness * scale,
          height,
          transform: [{ translateX: x }, { translateY: y - height }],
        },
        !isLettered && (lent ? styles.outline : [styles.plain, { backgroundColor: look.color }]),
      ]}
    >
      {isLettered && <SpineFace title={book.title} look={look} outline={lent} />}
    </Animated.View>
  );
}

const transitions = css.create({
  slide: {
    transitionProperty: 'transform',
    transitionDuration: motion.pulse,
    transitionTimingFunction: 'ease-in-out',
  },
});

const useStyles = makeStyles(({ radius, scheme, size, space }) => {
  const wood = woods[scheme];
  return {
    preview: { gap: space.sm },
    frame: {
      padding: side,
      paddingBottom: 0,
      borderRadius: radius.sm,
      backgroundColor: wood.frame,
    },
    back: { overflow: 'hidden', backgroundColor: wood.back, boxShadow: wood.sideShadow },
    board: {
      height: board,
      justifyContent: 'center',
      paddingHorizontal: endPadding,
      borderTopWidth: size.border,
      borderColor: wood.edge,
      backgroundColor: wood.frame,
    },
    name: { color: wood.ink },
    spines: { position: 'absolute', top: 0, left: 0 },
    spine: { position: 'absolute' },
    plain: { borderRightWidth: size.border, borderColor: wood.back },
    outline: { borderWidth: size.border, borderColor: wood.ink },
  };
});
