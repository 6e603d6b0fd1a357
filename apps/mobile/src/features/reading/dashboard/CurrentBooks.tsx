import { currentBooks } from '@rafta/logic/reading';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Section } from '@/components/layout/Section';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useNavigation } from '@/lib/navigation';
import { useLayout, useTheme } from '@/theme';
import { useStartBook } from '../upNext/queue';
import { useReading } from '../useReading';
import { CurrentBookTile } from './CurrentBookTile';

/** The books being read, and a way to start another without the timer. */
export function CurrentBooks(): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const start = useStartBook();
  return (
    <>
      <CoverStrip onChoose={() => setChoosing(true)} />
      <BookPickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        offers={({ status }) => status !== 'reading'}
        onPick={(book) => {
          setChoosing(false);
          start(book);
        }}
      />
    </>
  );
}

function CoverStrip({ onChoose }: { onChoose: () => void }): ReactElement {
  const { t } = useTranslation('reading', { keyPrefix: 'current' });
  const { space } = useTheme();
  const { columns, gutter } = useLayout();
  const navigation = useNavigation();
  const { library } = useReading();
  const books = currentBooks(library);

  if (books.length === 0) {
    const way =
      library.count('book') > 0
        ? { message: t('emptyMessage'), action: { label: t('choose'), onPress: onChoose } }
        : {
            message: t('noBooksMessage'),
            action: { label: t('add'), onPress: () => navigation.navigate('AddBook') },
          };
    return (
      <Card style={{ padding: 0 }}>
        <EmptyState icon={BookOpen} title={t('emptyTitle')} {...way} />
      </Card>
    );
  }
  return (
    <Section title={t('title')} action={{ label: t('choose'), onPress: onChoose }}>
      <FlatList
        horizontal
        data={books}
        initialNumToRender={columns + 1}
        windowSize={3}
        renderItem={({ item }) => <CurrentBookTile book={item} />}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={{ gap: space.control, paddingHorizontal: gutter }}
      />
    </Section>
  );
}
