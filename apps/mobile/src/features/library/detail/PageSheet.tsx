import { isPastLastPage, turnToPage, typedPage } from '@rafta/logic/books';
import type { Revision } from '@rafta/logic/undo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { save } from '@/state/save';
import { offerUndo } from '@/state/undo';
import { offerToFinish } from '@/entities/book/finishing';
import { markAsReading } from '@/entities/book/saveStatus';
import type { BookSheetProps } from '@/entities/book/bookPart';

/** Asks for the current page. One past the end leads on to correcting the page count. */
export function PageSheet({ book, visible, onClose }: BookSheetProps): ReactElement {
  const { t } = useTranslation(['book', 'common']);
  const [pastEnd, setPastEnd] = useState({ asking: false, page: 0 });

  function close(): void {
    setPastEnd({ ...pastEnd, asking: false });
    onClose();
  }

  async function turnTo(page: number, pageCount: number | null): Promise<void> {
    const revisions: Revision[] = [];
    if (!(await save((library) => turnToPage(library, book.id, page, pageCount), revisions)))
      return;
    if (book.status === 'want' && page > 0) await markAsReading(book.id, revisions);
    offerUndo(t('common:edited'), revisions);
    close();
    offerToFinish(book.id);
  }

  async function submit(text: string): Promise<void> {
    const page = typedPage(text) ?? 0;
    if (isPastLastPage(book, page)) setPastEnd({ asking: true, page });
    else await turnTo(page, book.pageCount);
  }

  const { asking, page } = pastEnd;
  return (
    <>
      <PromptSheet
        visible={visible && !asking}
        onClose={close}
        title={t('progress.update')}
        label={t('progress.field')}
        inputMode="numeric"
        initialValue={String(book.currentPage || '')}
        validate={(text) => (typedPage(text) === null ? t('progress.invalid') : undefined)}
        onSubmit={submit}
      />
      <PromptSheet
        visible={visible && asking}
        onClose={close}
        title={t('progress.pastTitle')}
        message={t('progress.pastMessage', { page, pages: book.pageCount ?? 0 })}
        label={t('progress.pageCount')}
        inputMode="numeric"
        initialValue={String(page)}
        validate={(text) =>
          (typedPage(text) ?? 0) < page ? t('progress.tooFew', { page }) : undefined
        }
        onSubmit={(text) => turnTo(page, typedPage(text))}
      />
    </>
  );
}
