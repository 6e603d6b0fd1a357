import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';

interface Props {
  book: ComponentProps<typeof BookCover>['book'];
  onPress: () => void;
  role?: 'link' | 'button';
  /** Goes under the authors. */
  children?: ReactNode;
  /** These two lie outside the row's control, so they may hold buttons. */
  trailing: ReactNode;
  below?: ReactNode;
  testID: string;
}

/** A book that is being found, scanned or wished for. */
export function ResultRow({
  book,
  children,
  trailing,
  below,
  testID,
  ...control
}: Props): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const byline = book.authors.join(', ');
  return (
    <View testID={testID} style={styles.result}>
      <View style={styles.line}>
        <Tappable style={[styles.line, styles.grow]} {...control}>
          <BookCover book={book} width={size.coverResult} height={size.coverResultHeight} />
          <View style={[styles.grow, styles.words]}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {book.title}
            </Text>
            {byline ? (
              <Text variant="small" tone="muted" numberOfLines={1}>
                {byline}
              </Text>
            ) : null}
            {children}
          </View>
        </Tappable>
        {trailing}
      </View>
      {below}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  result: {
    flexGrow: 1,
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  words: { gap: space.xxs },
}));
