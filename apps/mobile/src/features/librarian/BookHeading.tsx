import { size, space, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { NamedBook } from '@rafta/types/endpoints/librarian';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text/Text';
import { BookCover } from '@/entities/book/BookCover';

interface Props {
  book: NamedBook & { coverUrl?: string | null };
  /** Goes under the authors. */
  children?: ReactNode;
}

/** A book that an answer speaks of, which need not be in the library. */
export function BookHeading({ book, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <BookCover
        book={{ coverUrl: null, ...book }}
        width={size.coverResult}
        height={size.coverResultHeight}
      />
      <View style={styles.words}>
        <View>
          <Text variant="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {book.title}
          </Text>
          {book.authors.length > 0 && (
            <Text variant="small" tone="muted">
              {book.authors.join(', ')}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: space.md },
  words: { flex: 1, justifyContent: 'center', gap: space.xs },
});
