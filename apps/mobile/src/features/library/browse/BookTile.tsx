import { percentRead } from '@rafta/logic/books';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { Tick } from '@/components/controls/Tick';
import { useFormat } from '@/i18n/useFormat';
import { useIsLocked } from '@/state/plan';
import { makeStyles } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import type { BookItemProps } from '@/entities/book/BookRow';
import { StatusPill } from '@/entities/book/StatusPill';
import { useCopyKind } from '@/entities/shelf/useCopyKind';

export function BookTile({
  book,
  selected,
  width,
  ...control
}: BookItemProps & { width: number }): ReactElement {
  const { formatPercent } = useFormat();
  const styles = useStyles();
  const locked = useIsLocked()(book.id);
  const percent = book.status === 'reading' ? percentRead(book) : null;
  const kind = useCopyKind(book);
  const byline = [percent && formatPercent(percent / 100), kind, book.authors.join(', ')];
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.tile, { width }]}
      {...control}
    >
      <BookCover book={book} width={width} dimmed={locked} style={styles.cover}>
        <StatusPill status={book.status} reference={book.reference} locked={locked} />
      </BookCover>
      <View style={styles.foot}>
        {selected !== undefined && <Tick round checked={selected} />}
        <View style={styles.words}>
          <Text variant="smallStrong" tone={locked ? 'muted' : 'default'} numberOfLines={2}>
            {book.title}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {byline.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {selected && <View style={styles.ring} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ accent, aspect, radius, size, space }) => ({
  tile: { alignSelf: 'center', marginBottom: space.lg, borderRadius: radius.sm },
  cover: { marginBottom: space.sm },
  foot: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  ring: {
    position: 'absolute',
    width: '100%',
    aspectRatio: aspect.cover,
    borderRadius: radius.sm,
    borderWidth: size.focusRing,
    borderColor: accent.solid,
  },
}));
