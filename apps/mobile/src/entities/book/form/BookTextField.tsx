import {
  BOOK_FIELDS,
  type FieldType,
  type PickedType,
  type TypedFieldName,
} from '@rafta/logic/books';
import { readIsbn } from '@rafta/logic/isbn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/forms/Field';
import { FormField } from '@/components/forms/FormField';
import { en } from '@/entities/strings/bookForm';
import type { BookForm } from './useBookForm';

type Keyboard = Pick<FieldProps, 'autoCapitalize' | 'inputMode' | 'keyboardType'>;

const KEYBOARDS: Record<Exclude<FieldType, PickedType>, Keyboard> = {
  text: { autoCapitalize: 'words' },
  names: { autoCapitalize: 'words' },
  tags: { autoCapitalize: 'none' },
  // A number pad has no X, which ends one ISBN-10 in eleven.
  isbn: { autoCapitalize: 'characters', keyboardType: 'numbers-and-punctuation' },
  year: { inputMode: 'numeric' },
  count: { inputMode: 'numeric' },
};

const hasHint = (name: string): name is keyof typeof en.hint => name in en.hint;

interface Props extends Pick<FieldProps, 'autoFocus' | 'style'> {
  form: BookForm;
  name: TypedFieldName;
  /** Where the keyboard's return key leads. */
  next?: TypedFieldName;
}

export function BookTextField({ form, name, next, ...input }: Props): ReactElement {
  const { t } = useTranslation('bookForm');
  const { type } = BOOK_FIELDS[name];

  function describeError(code: string): string {
    if (type === 'year' || type === 'count') return t(`error.${type}`);
    if (type === 'isbn') {
      const { kind } = readIsbn(form.getValues(name));
      return t(kind === 'otherBarcode' ? 'error.otherBarcode' : 'error.isbn');
    }
    // Empty text parses to null, which only the title refuses.
    if (code === 'invalid_type') return t('error.title');
    return t(code === 'too_big' ? 'error.tooLong' : 'error.unsavable');
  }

  return (
    <FormField
      control={form.control}
      name={name}
      label={t(`field.${name}`)}
      hint={hasHint(name) ? t(`hint.${name}`) : undefined}
      describeError={describeError}
      autoCorrect={false}
      autoComplete="off"
      returnKeyType={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={next && (() => form.setFocus(next))}
      {...KEYBOARDS[type]}
      {...input}
    />
  );
}
