import type { SharedBook } from '@rafta/types/endpoints/circles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meta } from '@/components/text/Meta';
import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/sheets/Sheet';
import { PersonRow } from '../community/PersonRow';

interface Props {
  book: SharedBook | undefined;
  onClose: () => void;
}

export function SharedBookSheet({ book, onClose }: Props): ReactElement {
  const { t } = useTranslation('circles');
  return (
    <Sheet
      visible={Boolean(book)}
      title={book?.title}
      message={book?.authors.join(', ')}
      onClose={onClose}
    >
      {book && (
        <>
          <Meta
            parts={[
              { name: book.publisher },
              book.year,
              book.pageCount && t('books.pages', { count: book.pageCount }),
            ]}
          />
          <PersonRow person={book.owner} />
          <Notice
            message={book.lent ? t('books.out') : t('books.ask', { name: book.owner.nickname })}
          />
        </>
      )}
    </Sheet>
  );
}
