import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { BookRow } from '@/entities/book/BookRow';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useNavigation } from '@/lib/navigation';
import { useRows } from '@/state/records';

/** The books that housemates show they are reading. */
export function ReadingAtHome(): ReactElement | null {
  const { t } = useTranslation('owners');
  const { navigate } = useNavigation();
  const nameOf = useOwnerName();
  const books = useRows('book').filter(({ readBy }) => readBy.length > 0);
  if (books.length === 0) return null;
  return (
    <Section title={t('readingNow')}>
      <View>
        {books.map((book) => (
          <BookRow key={book.id} book={book} onPress={() => navigate('Book', { bookId: book.id })}>
            {book.readBy.map((id) => (
              <Text key={id} variant="small">
                {t('readBy', { name: nameOf(id) })}
              </Text>
            ))}
          </BookRow>
        ))}
      </View>
    </Section>
  );
}
