import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@/components/controls/Tappable';
import { Tick } from '@/components/controls/Tick';
import { Text } from '@/components/text/Text';
import { BookCover } from '@/entities/book/BookCover';
import type { BookItemProps } from '@/entities/book/BookRow';
import { useIsLocked } from '@/state/plan';
import { makeStyles } from '@/theme';

export function SmallBookTile({
  book,
  selected,
  width,
  ...control
}: BookItemProps & { width: number }): ReactElement {
  const { t } = useTranslation('book');
  const styles = useStyles();
  const locked = useIsLocked()(book.id);
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      label={[book.title, ...book.authors, ...(locked ? [t('locked')] : [])].join(', ')}
      aria-checked={selected}
      style={[styles.tile, { width }]}
      {...control}
    >
      <BookCover plain book={book} width={width} dimmed={locked} style={selected && styles.ring}>
        {selected !== undefined && <Tick round checked={selected} />}
      </BookCover>
      <Text variant="tab" tone={locked ? 'muted' : 'default'} numberOfLines={2}>
        {book.title}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ accent, radius, size, space }) => ({
  tile: { gap: space.xs, marginBottom: space.md, borderRadius: radius.sm },
  ring: { borderWidth: size.focusRing, borderColor: accent.solid },
}));
