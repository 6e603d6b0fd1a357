import { doubtAbout, parseBookField, type BookFieldName } from '@rafta/logic/books';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useRow } from '@/state/records';
import { useToday } from '@/state/today';
import type { BookForm } from './useBookForm';

/** Longer than a pause between two keys, so that "19" is not questioned on the way to "1998". */
const ASK_AFTER_MS = 900;

/** Whether the reader has stopped typing this. */
export function useIsSettled(input: unknown): boolean {
  const [settled, setSettled] = useState(input);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(input), ASK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [input]);
  return settled === input;
}

interface Props {
  form: BookForm;
  name: BookFieldName;
  bookId?: string;
}

/** Questions a newly entered value that is more likely a slip. It does not stop a save. */
export function DoubtNotice({ form, name, bookId = '' }: Props): ReactElement | null {
  const { t } = useTranslation('bookForm');
  const { date: today } = useToday();
  const book = useRow('book', bookId);
  const { defaultValues } = useFormState(form);
  const input = useWatch({ control: form.control, name });
  const isSettled = useIsSettled(input);

  if (!isSettled || input === defaultValues?.[name]) return null;
  const doubt = doubtAbout(parseBookField(name, input).set ?? {}, today, book);
  const values = { year: String(input), page: book?.currentPage ?? 0 };
  return doubt && <Notice tone="warning" message={t(`doubt.${doubt}`, values)} />;
}
