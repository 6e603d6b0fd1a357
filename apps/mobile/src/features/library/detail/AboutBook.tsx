import { formatIsbn } from '@rafta/logic/isbn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { formatDate } from '@/i18n/format';
import { makeStyles } from '@/theme';
import { useBookNames } from '@/entities/book/useBookNames';
import type { BookPartProps } from '@/entities/book/bookPart';

export function AboutBook({ book }: BookPartProps): ReactElement {
  const { t } = useTranslation(['bookForm', 'bookDetail']);
  const styles = useStyles();
  const { languageName, topicName } = useBookNames();
  const facts = [
    [t('field.translators'), book.translators.join(', ')],
    [t('field.publisher'), book.publisher],
    [t('field.isbn'), book.isbn && formatIsbn(book.isbn)],
    [t('field.language'), book.language && languageName(book.language)],
    [t('field.topics'), book.topics.map(topicName).join(', ')],
    [t('field.tags'), book.tags.join(', ')],
    [t('bookDetail:about.added'), formatDate(book.addedAt)],
  ].filter(([, value]) => value);
  return (
    <Section title={t('bookDetail:about.title')}>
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
