import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useNavigation } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { makeStyles, useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';

/** Names the book that the reader has been walked to. */
export function ShownBook({
  bookId,
  lent,
}: {
  bookId: string;
  lent: boolean;
}): ReactElement | null {
  const { t } = useTranslation('room');
  const { size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const book = useRow('book', bookId);
  useAnnouncement(book?.title);
  if (!book) return null;
  const byline = lent ? t('walk.lent') : book.authors.join(', ');
  return (
    <Card testID="shown-book" style={styles.card}>
      <BookCover book={book} width={size.coverRow} height={size.coverRowHeight} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {book.title}
        </Text>
        {byline ? (
          <Text variant="small" tone={lent ? 'accent' : 'muted'} numberOfLines={2}>
            {byline}
          </Text>
        ) : null}
      </View>
      <Button
        compact
        label={t('walk.openBook')}
        onPress={() => navigation.navigate('Book', { bookId })}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  card: { maxWidth: size.form, flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: space.xxs },
}));
