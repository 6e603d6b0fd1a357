import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/text/Text';
import { BookRow } from '@/entities/book/BookRow';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';
import { useNavigation } from '@/lib/navigation';
import { addSighting } from './checks';
import { usePositionText } from './usePositionText';

/** A book of the shelf that was not seen. */
export function AbsentRow({ shelfId, book }: { shelfId: string; book: Book }): ReactElement {
  const { t } = useTranslation(['shelfCheck', 'shelf']);
  const navigation = useNavigation();
  const loan = useOpenLoan(book.id);
  const position = usePositionText(book.id);
  const vouch = (
    <Button
      compact
      variant="muted"
      label={t('isHere')}
      aria-label={t('isHereNamed', { title: book.title })}
      onPress={() => addSighting(shelfId, { bookId: book.id, text: '', isUnordered: true })}
    />
  );
  return (
    <BookRow
      book={book}
      onPress={() => navigation.navigate('Book', { bookId: book.id })}
      trailing={!loan && vouch}
    >
      <Text variant="small" tone={loan ? 'accent' : 'muted'}>
        {loan ? t('shelf:lentTo', { name: loan.borrowerName }) : position}
      </Text>
    </BookRow>
  );
}
