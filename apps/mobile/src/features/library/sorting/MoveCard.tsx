import type { ShelfLocation } from '@rafta/logic/shelving';
import type { Move, SortedRow } from '@rafta/logic/sorting';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Card } from '@/components/layout/Card';
import { Caption } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { makeStyles, useLayout } from '@/theme';
import { ShelfGlimpse } from './ShelfGlimpse';

/** In a short window the pictures shrink, so that both halves of a move show without scrolling. */
const PICTURES = { heightOfRest: 540, fullHeight: 280, minScale: 0.45 };

interface Props {
  move: Move;
  rows: readonly SortedRow[];
  nameRow: (place: ShelfLocation) => string;
}

export function MoveCard({ move: { book, shelfId, after }, rows, nameRow }: Props): ReactElement {
  const { t } = useTranslation(['sorting', 'shelf']);
  const styles = useStyles();
  const { height } = useLayout();
  const scale = clamp((height - PICTURES.heightOfRest) / PICTURES.fullHeight, PICTURES.minScale, 1);
  const source = rows.find(({ place }) => place.shelf.id === book.shelfId);
  const target = rows.find(({ place }) => place.shelf.id === shelfId);
  const present = source?.present ?? [];
  const others = (target?.present ?? []).filter((each) => each !== book);
  const index = after ? others.indexOf(after) + 1 : 0;

  const describe = (row: SortedRow | undefined, at: number): string =>
    row ? `${nameRow(row.place)}, ${t('shelf:fromLeft', { count: at + 1, ordinal: true })}` : '';
  const from = describe(source, present.indexOf(book));
  const to = describe(target, index);
  const spot = after ? t('guide.after', { title: after.title }) : t('guide.first');
  useAnnouncement(t('guide.spoken', { title: book.title, from, to, spot }));

  return (
    <View role="status" testID="move" style={styles.move}>
      <Card style={styles.half}>
        <View accessible>
          <Caption>{t('guide.take')}</Caption>
          <Text variant="title" numberOfLines={3}>
            {book.title}
            {book.authors[0] ? <Text tone="muted">{`  ${book.authors[0]}`}</Text> : null}
          </Text>
          <Text variant="heading" tone="accent">
            {from}
          </Text>
        </View>
        <ShelfGlimpse books={present} book={book} way="out" scale={scale} />
      </Card>
      <Card style={styles.half}>
        <View accessible>
          <Caption>{t('guide.put')}</Caption>
          <Text variant="title" numberOfLines={3}>
            {spot}
          </Text>
          <Text variant="heading" tone="accent">
            {to}
          </Text>
        </View>
        <ShelfGlimpse
          books={[...others.slice(0, index), book, ...others.slice(index)]}
          book={book}
          way="in"
          scale={scale}
        />
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ move: { gap: space.md }, half: { gap: space.md } }));
