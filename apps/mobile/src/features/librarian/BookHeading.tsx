import { size, space, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { NamedBook } from '@rafta/types/endpoints/librarian';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/display/Pill';
import { Text } from '@/components/text/Text';
import { BookCover } from '@/entities/book/BookCover';
import { useLocationText } from '@/entities/shelf/useLocationText';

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

export function OwnedLocation({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation('librarian');
  return (
    <>
      <Pill tone="success" icon={Check} label={t('owned')} />
      <Text variant="small" tone="muted">
        {useLocationText(bookId)}
      </Text>
    </>
  );
}
