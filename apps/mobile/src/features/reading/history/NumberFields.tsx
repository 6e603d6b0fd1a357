import { isPastLastPage, typedPosition } from '@rafta/logic/books';
import type { SessionProblem, SessionValues } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/forms/Field';
import { FormField } from '@/components/forms/FormField';
import { PageUnitSwitch } from '@/entities/book/PageUnitSwitch';

interface Props extends Pick<FieldProps, 'label' | 'hint' | 'autoFocus' | 'onSubmitEditing'> {
  name: 'minutes' | 'fromPage' | 'toPage' | 'pageCount';
}

/** A number in the form of a timed or a typed session. */
export function NumberField(field: Props): ReactElement {
  const { t } = useTranslation('reading');
  return (
    <FormField
      selectTextOnFocus
      inputMode="numeric"
      control={useFormContext<SessionValues>().control}
      describeError={(problem) => t(`problems.${problem as SessionProblem}`)}
      {...field}
    />
  );
}

/** Where a timed session ended, as a page or a percentage. */
export function EndPageField({
  book,
  ...field
}: Omit<Props, 'name' | 'label'> & { book: Book }): ReactElement {
  const { t } = useTranslation('book', { keyPrefix: 'progress' });
  const { setValue, getFieldState } = useFormContext<SessionValues>();
  const { field: unit } = useController<SessionValues, 'unit'>({ name: 'unit' });
  return (
    <>
      <NumberField
        name="toPage"
        label={t(unit.value === 'percent' ? 'percentField' : 'field')}
        {...field}
      />
      <PageUnitSwitch
        book={book}
        value={unit.value ?? 'page'}
        onChange={(chosen) => {
          // The suggested page must not be taken for a percentage.
          if (chosen !== unit.value && !getFieldState('toPage').isDirty) setValue('toPage', '');
          unit.onChange(chosen);
        }}
      />
    </>
  );
}

/** Appears when the page is past the book's end, to correct the count. */
export function PageCountField({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation('book');
  const [typed, unit] = useWatch<SessionValues, ['toPage', 'unit']>({ name: ['toPage', 'unit'] });
  const page = typedPosition(typed, book, unit) ?? 0;
  if (!isPastLastPage(book, page)) return null;
  return (
    <NumberField
      name="pageCount"
      label={t('progress.pageCount')}
      hint={t('progress.pastMessage', { page, pages: book.pageCount ?? 0 })}
    />
  );
}
