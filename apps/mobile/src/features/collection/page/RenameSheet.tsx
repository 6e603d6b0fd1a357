import { typedLine } from '@rafta/logic/books';
import { namePage, type PageField } from '@rafta/logic/collection';
import { RECORD_KINDS } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { currentLocks } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { useRename } from '../useEditBooks';

const NAME = RECORD_KINDS.book.schema.shape.authors.element;

interface Props {
  field: PageField;
  name: string;
  visible: boolean;
  onClose: () => void;
  /** Gets the name that is about to be saved. */
  onRename: (name: string) => void;
}

export function RenameSheet({ field, name, onRename, ...sheet }: Props): ReactElement {
  const { t } = useTranslation(['names', 'common']);
  const rename = useRename();

  async function submit(text: string): Promise<void> {
    const to = typedLine(text);
    const { books, spellings } = namePage(currentLibrary(), field, name);
    // The plans may open next, and must not lie under the sheet.
    if (books.some(({ id }) => currentLocks()(id))) sheet.onClose();
    onRename(to);
    if (await rename({ field, from: spellings, to })) sheet.onClose();
  }

  return (
    <PromptSheet
      {...sheet}
      title={t('common:rename')}
      label={t('rename.label')}
      hint={t('rename.hint')}
      initialValue={name}
      autoCapitalize="words"
      validate={(text) =>
        NAME.safeParse(typedLine(text)).success ? undefined : t('rename.invalid')
      }
      onSubmit={submit}
    />
  );
}
