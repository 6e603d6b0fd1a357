import { readIsbn } from '@rafta/logic/isbn';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useOwnedCopy } from '../useOwnedCopy';
import { useLocationText } from '@/entities/shelf/useLocationText';
import type { BookForm } from './useBookForm';

/** Ten digits that begin like this are most likely thirteen still being typed. */
const UNFINISHED = /^97[89]\d{7}$/;

/** Warns of a number that does not check out or is already owned. Neither stops a save. */
export function IsbnNotices({ form, bookId }: { form: BookForm; bookId?: string }): ReactElement {
  const { t } = useTranslation('bookForm');
  const typed = useWatch({ control: form.control, name: 'isbn' });
  const copy = useOwnedCopy(typed, bookId);
  const reading = readIsbn(typed);
  return (
    <>
      {reading.kind === 'doubtful' && !UNFINISHED.test(reading.isbn) && (
        <Notice tone="warning" message={t('doubtfulIsbn')} />
      )}
      {copy && <OwnedCopy book={copy} />}
    </>
  );
}

function OwnedCopy({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation('bookForm');
  const name = useOwnerName()(book.ownerId);
  const place = useLocationText(book.id);
  return (
    <Notice
      tone="warning"
      title={t(book.ownerId ? 'duplicate.byHousemate' : 'duplicate.title', { name })}
      message={t('duplicate.message', { title: book.title, place })}
    />
  );
}
