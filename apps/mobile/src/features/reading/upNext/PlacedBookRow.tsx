import type { Book } from '@rafta/types';
import type { ReactElement, ReactNode } from 'react';
import { Text } from '@/components/text/Text';
import { BookRow } from '@/entities/book/BookRow';
import { useLocationText } from '@/entities/shelf/useLocationText';
import { useNavigation } from '@/lib/navigation';

interface Props {
  book: Book;
  trailing?: ReactNode;
  /** Called before the book's page opens. */
  onLeave?: () => void;
}

/** A book to fetch, with where it stands. */
export function PlacedBookRow({ book, trailing, onLeave }: Props): ReactElement {
  const navigation = useNavigation();
  const place = useLocationText(book.id);
  function open(): void {
    onLeave?.();
    navigation.push('Book', { bookId: book.id });
  }
  return (
    <BookRow book={book} trailing={trailing} onPress={open}>
      <Text variant="small" tone="accent">
        {place}
      </Text>
    </BookRow>
  );
}
