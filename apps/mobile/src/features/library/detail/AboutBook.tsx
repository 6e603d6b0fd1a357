import { BOOK_FIELDS, fieldLines, type BookFieldName, type FieldType } from '@rafta/logic/books';
import { formatIsbn } from '@rafta/logic/isbn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { useBookNames } from '@/entities/book/useBookNames';
import type { BookPartProps } from '@/entities/book/bookPart';

const LISTED_FIELDS = fieldLines('about').flatMap(({ names }) => names);

export function AboutBook({ book }: BookPartProps): ReactElement {
  const { t } = useTranslation(['bookForm', 'detail']);
  const { formatDate } = useFormat();
  const styles = useStyles();
  const { languageName, topicName } = useBookNames();
  const formats: Partial<Record<FieldType, (value: string) => string>> = {
    isbn: formatIsbn,
    language: languageName,
    topics: topicName,
  };

  function displayText(name: BookFieldName): string {
    const format = formats[BOOK_FIELDS[name].type] ?? String;
    return [book[name] ?? []].flat().map(String).map(format).join(', ');
  }

  const facts = [
    ...LISTED_FIELDS.map((name) => [t(`field.${name}`), displayText(name)]),
    [t('detail:about.added'), formatDate(book.addedAt)],
  ].filter(([, value]) => value);
  return (
    <Section title={t('detail:about.title')}>
      {facts.map(([label, value]) => (
        <View key={label} style={styles.fact}>
          <Text tone="muted" style={styles.label}>
            {label}
          </Text>
          <Text selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fact: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  value: { flex: 2 },
}));
