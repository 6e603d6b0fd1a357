import { bookFormValues, editBook } from '@rafta/logic/books';
import { isUntitled } from '@rafta/logic/catalogue';
import type { Revision } from '@rafta/logic/undo';
import type { Book } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { save } from '@/state/save';
import { offerUndo } from '@/state/undo';
import { CoverField } from '@/entities/cover/CoverField';
import { prepareCoverUndo, saveCover, type CoverChoice } from '@/entities/cover/saveCover';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { BookFields, CopyFields } from '@/entities/book/form/BookFields';
import { useBookForm } from '@/entities/book/form/useBookForm';
import { FillFromPage } from '@/entities/book/imprint/FillFromPage';
import { useFormFiller } from '@/entities/book/imprint/useFormFiller';

export function BookEditor({ book, only }: { book: Book; only?: 'copy' }): ReactElement {
  const { t } = useTranslation(['bookForm', 'common']);
  const navigation = useNavigation();
  const [opened] = useState(() =>
    bookFormValues(isUntitled(book) && !only ? { ...book, title: '' } : book),
  );
  const form = useBookForm(opened);
  const filler = useFormFiller(form);
  const { isDirty, isSubmitting } = useFormState(form);
  const [cover, setCover] = useState<CoverChoice>();
  const leave = useDiscardGuard(isDirty || cover !== undefined);
  const submit = form.handleSubmit(async (details) => {
    const revisions: Revision[] = [];
    const undoSideEffect = cover === undefined ? undefined : await prepareCoverUndo(book.id);
    const saved = await save((library) => editBook(library, book.id, opened, details), revisions);
    if (!saved || !(await saveCover(book.id, cover, revisions))) return;
    offerUndo(t('common:edited'), revisions, { undoSideEffect });
    leave(navigation.goBack);
  });
  return (
    <Screen
      header={
        <TopBar title={t(only ? 'group.copy.title' : 'editTitle')} onClose={navigation.goBack} />
      }
      footer={<Button label={t('common:save')} loading={isSubmitting} onPress={submit} />}
    >
      {!only && <FillFromPage filler={filler} />}
      {only ? (
        <CopyFields form={form} bookId={book.id} />
      ) : (
        <BookFields
          form={form}
          bookId={book.id}
          doubtful={filler.doubtful}
          cover={<CoverField book={book} value={cover} onChange={setCover} />}
        />
      )}
    </Screen>
  );
}
