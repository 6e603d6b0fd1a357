import { listText, typedLine, typedList } from '@rafta/logic/books';
import { sightedBookSchema, type SightedBook } from '@rafta/types/endpoints/librarian';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/forms/Field';
import { Sheet } from '@/components/sheets/Sheet';

interface Props {
  /** The sheet is open while there is one. */
  spine: SightedBook | undefined;
  onSave: (corrected: SightedBook) => void;
  onClose: () => void;
}

export function CorrectionSheet({ spine, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation(['librarian', 'common']);
  const [typed, setTyped] = useState<{ title?: string; authors?: string }>({});
  const title = typed.title ?? spine?.title ?? '';
  const authors = typed.authors ?? listText(spine?.authors ?? []);
  const { data: corrected, error } = sightedBookSchema.safeParse({
    ...spine,
    title: typedLine(title),
    authors: typedList(authors),
  });
  const isWrong = (name: string): boolean =>
    Boolean(error?.issues.some(({ path }) => path[0] === name));

  function close(): void {
    setTyped({});
    onClose();
  }

  function save(): void {
    if (corrected) onSave(corrected);
    close();
  }

  return (
    <Sheet
      visible={spine !== undefined}
      onClose={close}
      dirty={Object.keys(typed).length > 0}
      title={t('shelf_photo.editTitle')}
      footer={<Button label={t('common:save')} disabled={!corrected} onPress={save} />}
    >
      <Field
        label={t('shelf_photo.bookTitle')}
        value={title}
        onChangeText={(text) => setTyped({ ...typed, title: text })}
        error={isWrong('title') ? t('shelf_photo.checkTitle') : undefined}
      />
      <Field
        label={t('shelf_photo.authors')}
        hint={t('shelf_photo.authorsHint')}
        autoCapitalize="words"
        value={authors}
        onChangeText={(text) => setTyped({ ...typed, authors: text })}
        error={isWrong('authors') ? t('shelf_photo.checkAuthors') : undefined}
      />
    </Sheet>
  );
}
