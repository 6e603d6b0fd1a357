import type { BookFormValues } from '@rafta/logic/books';
import { readIsbn } from '@rafta/logic/isbn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/forms/Field';
import { FormField } from '@/components/forms/FormField';
import type { BookForm } from './useBookForm';

type TypedName = Exclude<keyof BookFormValues, 'language' | 'topics'>;

interface Props extends Pick<
  FieldProps,
  'autoCapitalize' | 'autoFocus' | 'hint' | 'inputMode' | 'keyboardType' | 'style'
> {
  form: BookForm;
  name: TypedName;
  /** Where the keyboard's return key leads. */
  next?: TypedName;
}

export function BookTextField({ form, name, next, ...input }: Props): ReactElement {
  const { t } = useTranslation('bookForm');

  function describeError(code: string): string {
    if (name === 'year' || name === 'pageCount') return t(`error.${name}`);
    if (name === 'isbn') {
      const { kind } = readIsbn(form.getValues('isbn'));
      return t(kind === 'otherBarcode' ? 'error.otherBarcode' : 'error.isbn');
    }
    if (code === 'too_small') return t('error.title');
    return t(code === 'too_big' ? 'error.tooLong' : 'error.unsavable');
  }

  return (
    <FormField
      control={form.control}
      name={name}
      label={t(`field.${name}`)}
      describeError={describeError}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={next && (() => form.setFocus(next))}
      {...input}
    />
  );
}
