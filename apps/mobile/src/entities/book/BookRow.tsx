import type { Book } from '@rafta/types';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { Tick } from '@/components/controls/Tick';
import { OwnerLine } from '@/entities/owner/OwnerLine';
import { useCopyKind } from '@/entities/shelf/useCopyKind';
import { useIsLocked } from '@/state/plan';
import { makeStyles, useTheme } from '@/theme';
import { BookCover } from './BookCover';
import { StatusPill } from './StatusPill';

export interface BookItemProps {
  book: Book;
  onPress: () => void;
  onLongPress?: () => void;
  /** Set while books are being selected, which makes it a checkbox. */
  selected?: boolean;
}

interface Props extends BookItemProps {
  /** Lies beside the row's control, so it may be a button. */
  trailing?: ReactNode;
  /** Goes under the authors, and takes the place of the status. */
  children?: ReactNode;
}

export function BookRow({ book, selected, trailing, children, ...control }: Props): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const locked = useIsLocked()(book.id);
  const kind = useCopyKind(book);
  return (
    <View style={styles.row}>
      <Tappable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        style={styles.control}
        {...control}
      >
        {selected !== undefined && <Tick round checked={selected} />}
        <BookCover book={book} width={size.coverRow} height={size.coverRowHeight} dimmed={locked} />
        <View style={styles.words}>
          <Text variant="bodyStrong" tone={locked ? 'muted' : 'default'} numberOfLines={2}>
            {book.title}
          </Text>
          {book.authors.length > 0 && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {book.authors.join(', ')}
            </Text>
          )}
          <OwnerLine book={book} />
          {children}
          {!children && kind !== '' && <Meta parts={kind} numberOfLines={1} />}
        </View>
        {!children && (
          <StatusPill status={book.status} reference={book.reference} locked={locked} />
        )}
      </Tappable>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
}));
