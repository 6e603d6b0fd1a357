import { parseBookField } from '@rafta/logic/books';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { saveWithUndo } from '@/state/undo';

export function BorrowedSheet({ book, ...sheet }: BookSheetProps): ReactElement {
  const { t } = useTranslation(['copies', 'bookForm']);

  async function submit(lender: string): Promise<void> {
    const set = { ownership: 'borrowed', ...parseBookField('acquiredFrom', lender).set } as const;
    const saved = await saveWithUndo(t('borrowed.done'), () => [
      { entity: 'book', entityId: book.id, set },
    ]);
    if (saved) sheet.onClose();
  }

  return (
    <PromptSheet
      {...sheet}
      title={t('borrowed.mark')}
      message={t('borrowed.message')}
      label={t('borrowed.lender')}
      autoCapitalize="words"
      initialValue={book.acquiredFrom ?? ''}
      validate={(text) => parseBookField('acquiredFrom', text).error && t('bookForm:error.tooLong')}
      onSubmit={submit}
    />
  );
}
