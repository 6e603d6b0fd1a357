import {
  BOOK_FIELDS,
  FIELD_GROUPS,
  fieldLines,
  isAtHand,
  isTypedField,
  type BookFieldName,
  type BookFormValues,
  type FieldGroup,
  type FieldLine,
} from '@rafta/logic/books';
import { maySetField } from '@rafta/logic/household';
import { isEqual } from 'es-toolkit';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRow } from '@/state/records';
import { makeStyles } from '@/theme';
import { BookFieldEditor } from './BookFieldEditor';
import type { TextInputOptions } from './BookTextField';
import { DoubtMark } from './DoubtMark';
import { DoubtNotice } from './DoubtNotice';
import { FoldedGroup } from './FoldedGroup';
import { IsbnNotices } from './IsbnNotices';
import type { BookForm } from './useBookForm';

const linesIn = (group?: FieldGroup): FieldLine[] =>
  fieldLines('form').filter(({ names }) => names.some((name) => BOOK_FIELDS[name].group === group));

const SHORT_FORM = linesIn();
const COPY_FORM = [...linesIn('copy'), ...linesIn('acquisition')];
const GROUPS = FIELD_GROUPS.map((group) => {
  const lines = linesIn(group);
  return { group, lines, names: lines.flatMap(({ names }) => names) };
});

const mayBeDoubted = (name: BookFieldName): boolean =>
  ['year', 'pages', 'date'].includes(BOOK_FIELDS[name].type);

interface FormProps {
  form: BookForm;
  /** The book being edited; a new one has none. */
  bookId?: string;
  /** Values that were read from a photo with doubt. A field is marked while it holds one. */
  doubtful?: Partial<BookFormValues>;
}

export function BookFields({ cover, ...shared }: FormProps & { cover: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fields}>
      <Lines {...shared} lines={SHORT_FORM} />
      {cover}
      <View>
        {GROUPS.map(({ group, lines, names }) => (
          <FoldedGroup
            key={group}
            form={shared.form}
            group={group}
            names={names}
            hasDoubt={names.some((name) => shared.doubtful?.[name])}
          >
            <Lines {...shared} lines={lines} />
          </FoldedGroup>
        ))}
      </View>
    </View>
  );
}

/** Only what concerns the copy, with nothing folded. */
export function CopyFields(props: FormProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fields}>
      <Lines {...props} lines={COPY_FORM} />
    </View>
  );
}

function Lines({
  form,
  bookId,
  doubtful,
  lines: all,
}: FormProps & { lines: FieldLine[] }): ReactNode {
  const styles = useStyles();
  const { defaultValues } = useFormState(form);
  const ownership = useWatch({ control: form.control, name: 'ownership' });
  const book = useRow('book', bookId);
  const lines = all
    .map(({ line, names }) => ({ line, names: names.filter((name) => maySetField(book, name)) }))
    .filter(
      ({ names }) =>
        names.length > 0 &&
        !(isAtHand({ ownership }) && names.every((name) => BOOK_FIELDS[name].onceGone)),
    );
  const focusOrder: BookFieldName[] = lines.flatMap(({ names }) => names).filter(isTypedField);

  function returnKeyOf(name: BookFieldName): TextInputOptions {
    if (BOOK_FIELDS[name].type === 'paragraph') return {};
    const next = focusOrder[focusOrder.indexOf(name) + 1];
    if (!next) return { returnKeyType: 'done' };
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    };
  }

  const renderInput = (name: BookFieldName): ReactElement => (
    <View key={name} style={styles.input}>
      <Controller
        control={form.control}
        name={name}
        render={({ field, fieldState }) => (
          <>
            <BookFieldEditor
              ref={field.ref}
              name={name}
              value={field.value}
              onChange={field.onChange}
              errorCode={fieldState.error?.message}
              autoFocus={name === 'title' && !defaultValues?.title}
              {...returnKeyOf(name)}
            />
            {doubtful && name in doubtful && isEqual(field.value, doubtful[name]) && <DoubtMark />}
          </>
        )}
      />
    </View>
  );

  return lines.map(({ line, names }) => (
    <Fragment key={line}>
      <View style={styles.line}>{names.map(renderInput)}</View>
      {names.includes('isbn') && <IsbnNotices form={form} bookId={bookId} />}
      {names.filter(mayBeDoubted).map((name) => (
        <DoubtNotice key={name} form={form} name={name} bookId={bookId} />
      ))}
    </Fragment>
  ));
}

const useStyles = makeStyles(({ space }) => ({
  fields: { gap: space.lg },
  line: { flexDirection: 'row', gap: space.md },
  input: { flex: 1 },
}));
