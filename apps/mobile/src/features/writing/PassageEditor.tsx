import { isPastLastPage, typedPage } from '@rafta/logic/books';
import {
  passageForm,
  writePassage,
  type PassageKind,
  type TypedPassage,
} from '@rafta/logic/writing';
import type { Revision } from '@rafta/logic/undo';
import { TEXT_LIMITS, type Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { FormField } from '@/components/forms/FormField';
import { useRow } from '@/state/records';
import { save } from '@/state/save';
import { offerUndo } from '@/state/undo';
import { EditorFrame } from './EditorFrame';
import { useDraftForm, useProblemText } from './useDraftForm';
import type { OpenedDraft } from './useOpenedDraft';

const VISIBLE_LINES = 10;

type Props = OpenedDraft<TypedPassage> & { fromPhoto: boolean };

export function PassageEditor({ draft, restored, fromPhoto }: Props): ReactElement {
  const { t } = useTranslation(['writing', 'book']);
  const entity = draft.entity as PassageKind;
  const { form, finish } = useDraftForm(draft, passageForm(entity));
  const bound = { control: form.control, describeError: useProblemText() };
  const book = useRow('book', draft.bookId ?? '');
  const page = typedPage(useWatch({ control: form.control, name: 'page' })) ?? 0;

  const saveIn = ({ id: bookId }: Book): Promise<void> =>
    form.handleSubmit(async (fields) => {
      const opening = { ...draft, bookId };
      const revisions: Revision[] = [];
      if (!(await save((library) => writePassage(library, entity, opening, fields), revisions)))
        return;
      await finish();
      offerUndo(t(`${entity}.saved`), revisions);
    })();

  return (
    <EditorFrame
      title={t(draft.id ? `${entity}.editing` : `${entity}.new`)}
      bookId={draft.bookId}
      restored={restored}
      quiet={fromPhoto}
      onSave={saveIn}
    >
      <FormField
        {...bound}
        name="text"
        multiline
        numberOfLines={VISIBLE_LINES}
        autoFocus={draft.values.text === ''}
        label={t(`${entity}.one`)}
        placeholder={t(`${entity}.placeholder`)}
        hint={fromPhoto ? t('capture.check') : undefined}
        limit={TEXT_LIMITS[entity]}
      />
      <FormField
        {...bound}
        name="page"
        inputMode="numeric"
        label={t('pageField')}
        placeholder={t('optional')}
      />
      {book && isPastLastPage(book, page) && (
        <Notice
          tone="warning"
          message={t('book:progress.pastEnd', { page, pages: book.pageCount ?? 0 })}
        />
      )}
    </EditorFrame>
  );
}
