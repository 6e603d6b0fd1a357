import { currentBooks } from '@rafta/logic/reading';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Section } from '@/components/layout/Section';
import { useNavigation } from '@/lib/navigation';
import { useLayout, useTheme } from '@/theme';
import { useReading } from '../useReading';
import { CurrentBookTile } from './CurrentBookTile';

export function CurrentBooks({ onChoose }: { onChoose: () => void }): ReactElement {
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
    <Section title={t('title')}>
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
