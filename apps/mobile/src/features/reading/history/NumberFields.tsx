import { isPastLastPage, typedPage } from '@rafta/logic/books';
import type { SessionProblem, SessionValues } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/forms/Field';
import { FormField } from '@/components/forms/FormField';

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

/** Appears when the page is past the book's end, to correct the count. */
export function PageCountField({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation('book');
  const page = typedPage(useWatch<SessionValues, 'toPage'>({ name: 'toPage' })) ?? 0;
  if (!isPastLastPage(book, page)) return null;
  return (
    <NumberField
      name="pageCount"
      label={t('progress.pageCount')}
      hint={t('progress.pastMessage', { page, pages: book.pageCount ?? 0 })}
    />
  );
}
