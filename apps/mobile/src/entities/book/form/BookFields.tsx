import type { ReactElement, ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { BookTextField } from './BookTextField';
import { IsbnNotices } from './IsbnNotices';
import { LanguageField } from './LanguageField';
import { TopicsField } from './TopicsField';
import type { BookForm } from './useBookForm';

interface Props {
  form: BookForm;
  /** The book being edited; a new one has none. */
  bookId?: string;
  cover: ReactNode;
}

export function BookFields({ form, bookId, cover }: Props): ReactElement {
  const { t } = useTranslation('bookForm');
  const styles = useStyles();
  return (
    <View style={styles.fields}>
      <BookTextField
        form={form}
        name="title"
        next="authors"
        autoFocus={!form.formState.defaultValues?.title}
      />
      <BookTextField form={form} name="authors" next="isbn" hint={t('namesHint')} />
      {/* A number pad has no X, which ends one ISBN-10 in eleven. */}
      <BookTextField
        form={form}
        name="isbn"
        next="publisher"
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
      />
      <IsbnNotices form={form} bookId={bookId} />
      <BookTextField form={form} name="publisher" next="year" />
      <View style={styles.pair}>
        <BookTextField
          form={form}
          name="year"
          next="pageCount"
          inputMode="numeric"
          style={styles.half}
        />
        <BookTextField
          form={form}
          name="pageCount"
          next="translators"
          inputMode="numeric"
          style={styles.half}
        />
      </View>
      {cover}
      <Controller
        control={form.control}
        name="language"
        render={({ field }) => <LanguageField value={field.value} onChange={field.onChange} />}
      />
      <BookTextField form={form} name="translators" next="tags" />
      <Controller
        control={form.control}
        name="topics"
        render={({ field }) => <TopicsField value={field.value} onChange={field.onChange} />}
      />
      <BookTextField form={form} name="tags" autoCapitalize="none" hint={t('tagsHint')} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fields: { gap: space.lg },
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
}));
