import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BookRow, type BookItemProps } from '@/entities/book/BookRow';
import { useDetailText } from '@/entities/book/useDetailText';
import { useCopyKind } from '@/entities/shelf/useCopyKind';

export function GoneBookRow(row: BookItemProps): ReactElement {
  const { book } = row;
  const kind = useCopyKind(book);
  const date = useDetailText()(book, 'partedOn');
  return (
    <BookRow {...row}>
      <Text variant="small">{compact([kind, book.partedTo]).join(' · ')}</Text>
      <Meta parts={date} />
    </BookRow>
  );
}
