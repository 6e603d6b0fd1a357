import {
  BOOK_FIELDS,
  COVER_FORM_LINE,
  fieldLines,
  isTypedField,
  type FieldTypeValues,
  type PickedFieldName,
  type PickedType,
} from '@rafta/logic/books';
import { partition } from 'es-toolkit';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { BookTextField } from './BookTextField';
import { IsbnNotices } from './IsbnNotices';
import { LanguageField } from './LanguageField';
import { TopicsField } from './TopicsField';
import type { BookForm, PickerProps } from './useBookForm';

const LINES = fieldLines('form');
const [ABOVE_COVER, BELOW_COVER] = partition(LINES, ({ line }) => line < COVER_FORM_LINE);
const FOCUS_ORDER = LINES.flatMap(({ names }) => names).filter(isTypedField);

const PICKERS: { [Type in PickedType]: ComponentType<PickerProps<FieldTypeValues[Type]>> } = {
  language: LanguageField,
  topics: TopicsField,
};

interface Props {
  form: BookForm;
  /** The book being edited; a new one has none. */
  bookId?: string;
  cover: ReactNode;
}

export function BookFields({ form, bookId, cover }: Props): ReactElement {
  const styles = useStyles();
  const { defaultValues } = useFormState(form);

  function renderLine({ line, names }: (typeof LINES)[number]): ReactNode {
    const isShared = names.length > 1;
    const inputs = names.map((name) => (
      <Fragment key={name}>
        {isTypedField(name) ? (
          <BookTextField
            form={form}
            name={name}
            next={FOCUS_ORDER[FOCUS_ORDER.indexOf(name) + 1]}
            autoFocus={name === 'title' && !defaultValues?.title}
            style={isShared ? styles.share : undefined}
          />
        ) : (
          <PickedField form={form} name={name} />
        )}
        {name === 'isbn' && <IsbnNotices form={form} bookId={bookId} />}
      </Fragment>
    ));
    if (!isShared) return inputs;
    return (
      <View key={line} style={styles.sharedLine}>
        {inputs}
      </View>
    );
  }

  return (
    <View style={styles.fields}>
      {ABOVE_COVER.map(renderLine)}
      {cover}
      {BELOW_COVER.map(renderLine)}
    </View>
  );
}

function PickedField({ form, name }: { form: BookForm; name: PickedFieldName }): ReactElement {
  const { t } = useTranslation('bookForm');
  const { field } = useController({ control: form.control, name });
  const Picker = PICKERS[BOOK_FIELDS[name].type] as ComponentType<PickerProps<unknown>>;
  return <Picker label={t(`field.${name}`)} value={field.value} onChange={field.onChange} />;
}

const useStyles = makeStyles(({ space }) => ({
  fields: { gap: space.lg },
  sharedLine: { flexDirection: 'row', gap: space.md },
  share: { flex: 1 },
}));
