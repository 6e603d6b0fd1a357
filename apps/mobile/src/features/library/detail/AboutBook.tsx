import { BOOK_FIELDS, fieldLines, type BookFieldName } from '@rafta/logic/books';
import { isPageField, type PageField } from '@rafta/logic/collection';
import type { Book } from '@rafta/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/layout/Section';
import { Text, type TextProps } from '@/components/text/Text';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useDetailText } from '@/entities/book/useDetailText';
import { useHasHousemates } from '@/entities/owner/useOwnerName';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { makeStyles } from '@/theme';
import { BookPhotos } from './BookPhotos';
import { NameLinks } from './NameLinks';

const DETAILS = fieldLines('about').flatMap(({ names }) => names);
const COPY_DETAILS = fieldLines('aboutCopy').flatMap(({ names }) => names);

export function AboutBook({ book }: BookPartProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatDate } = useFormat();
  return (
    <Section title={t('about.title')}>
      <Facts book={book} names={DETAILS} />
      <Fact label={t('about.added')} value={formatDate(book.addedAt)} />
    </Section>
  );
}

export function AboutCopy({ book, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const detailText = useDetailText();
  const isDescribed = COPY_DETAILS.some((name) => detailText(book, name));
  const isShared = useHasHousemates() && !book.onlyMe && book.ownership !== 'neverOwned';
  const edit = {
    label: t(isDescribed ? 'copy.change' : 'copy.describe'),
    onPress: () => navigation.navigate('EditBook', { bookId: book.id, only: 'copy' }),
  };
  return (
    <Section title={t('copy.title')} action={locked ? undefined : edit}>
      {isDescribed ? (
        <Facts book={book} names={COPY_DETAILS} />
      ) : (
        <Text tone="muted">{t(isShared ? 'copy.emptyShared' : 'copy.empty')}</Text>
      )}
      <BookPhotos book={book} locked={locked} />
    </Section>
  );
}

function Facts({ book, names }: { book: Book; names: readonly BookFieldName[] }): ReactNode {
  const { t } = useTranslation('bookForm');
  const detailText = useDetailText();
  return names.map((name) => {
    const value = detailText(book, name);
    // A plain year or page count already stands among the figures.
    const isFigure = typeof book[name] === 'number' && value === String(book[name]);
    if (!value || isFigure) return null;
    if (isPageField(name)) return <LinkedFact key={name} book={book} field={name} />;
    const variant = BOOK_FIELDS[name].type === 'money' ? 'number' : 'body';
    return <Fact key={name} label={t(`field.${name}`)} value={value} variant={variant} />;
  });
}

interface FactProps extends Pick<TextProps, 'variant'> {
  label: string;
  value: string;
}

function Fact({ label, value, variant }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant={variant} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function LinkedFact({ book, field }: { book: Book; field: PageField }): ReactElement {
  const { t } = useTranslation('bookForm');
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Text tone="muted" style={styles.label}>
        {t(`field.${field}`)}
      </Text>
      <NameLinks book={book} fields={[field]} style={[styles.value, styles.links]} />
    </View>
  );
}

const useStyles = makeStyles(({ size, space, type }) => ({
  links: { marginVertical: (type.body.lineHeight - size.touch) / 2 },
  fact: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  value: { flex: 2 },
}));
