import { contentsOfBooks } from '@rafta/logic/bulk';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BookRow, type BookItemProps } from '@/entities/book/BookRow';
import { useDetailText } from '@/entities/book/useDetailText';
import { useLocationText } from '@/entities/shelf/useLocationText';
import { useCountsText } from '@/entities/useCountsText';
import { useLibrary } from '@/state/records';

const EDITION_FIELDS = ['publisher', 'year', 'isbn'] as const;

/** A book with what tells it from another copy. */
export function CopyRow(row: BookItemProps): ReactElement {
  const { book } = row;
  const { t } = useTranslation('book');
  const detailText = useDetailText();
  const place = useLocationText(book.id);
  const contents = useCountsText()(contentsOfBooks(useLibrary(), [book]));
  const edition = compact(EDITION_FIELDS.map((name) => detailText(book, name))).join(' · ');
  return (
    <BookRow {...row}>
      {edition !== '' && (
        <Text variant="small" tone="muted">
          {edition}
        </Text>
      )}
      <Text variant="small">{place}</Text>
      <Meta parts={[t(`status.${book.status}`), contents]} />
    </BookRow>
  );
}
