import type { BookFilter } from '@rafta/logic/books';
import { overviewOf, type Overview } from '@rafta/logic/collection';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Printer from 'lucide-react-native/icons/printer';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/display/Figures';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Column, Columns } from '@/components/layout/Columns';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import { useAddBook } from '@/entities/book/useAddBook';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useTask } from '@/lib/scheduler';
import { useLibrary, useRows } from '@/state/records';
import { useSyncStatus } from '@/state/syncStatus';
import { useToday } from '@/state/today';
import { useTheme } from '@/theme';
import { DecadesCard } from './DecadesCard';
import { GrowthCard } from './GrowthCard';
import { RankingCard } from './RankingCard';
import { ReadShareCard } from './ReadShareCard';
import { SpendingCard } from './SpendingCard';

export function CollectionOverview(): ReactElement {
  const { t } = useTranslation('overview');
  const { radius, size } = useTheme();
  const addBook = useAddBook();
  const library = useLibrary();
  const books = useRows('book');
  const today = useToday(({ date }) => date);
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  const count = useCallback(() => overviewOf(library, books, today), [books, library, today]);
  const overview = useTask(count).value;

  if (overview && overview.books > 0) return <Charts overview={overview} />;
  if (overview && hasPulled) {
    const action = { label: t('add'), onPress: () => addBook() };
    return (
      <EmptyState icon={ChartPie} title={t('emptyTitle')} message={t('empty')} action={action} />
    );
  }
  return (
    <>
      <Skeleton height={size.ring} />
      <Skeleton height={size.sidebar} radius={radius.lg} />
      <Skeleton height={size.sidebar} radius={radius.lg} />
    </>
  );
}

function Charts({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation('overview');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { books, authors, pages, notOwned } = overview;
  // The list must hold exactly the books that were counted.
  const showBooks = (filter: BookFilter): void =>
    navigation.push('Books', notOwned > 0 ? { ...filter, ownership: 'owned' } : filter);
  return (
    <>
      <Figures
        items={[
          { label: t('figures.books', { count: books }), value: formatNumber(books) },
          { label: t('figures.authors', { count: authors }), value: formatNumber(authors) },
          { label: t('figures.pages'), value: formatNumber(pages) },
        ]}
      />
      <Columns>
        <Column>
          <ReadShareCard {...overview.status} total={books} onShowBooks={showBooks} />
          <RankingCard
            facet="language"
            {...overview.language}
            total={books}
            onShowBooks={showBooks}
          />
          <DecadesCard {...overview.decade} onShowBooks={showBooks} />
        </Column>
        <Column>
          <RankingCard
            facet="publisher"
            {...overview.publisher}
            total={books}
            onShowBooks={showBooks}
          />
          <GrowthCard {...overview.growth} />
          <SpendingCard {...overview.spending} />
        </Column>
      </Columns>
      {notOwned > 0 && (
        <Text variant="small" tone="muted">
          {t('notOwned', { count: notOwned })}
        </Text>
      )}
      <SettingsGroup>
        <SettingsItem
          icon={Printer}
          label={t('inventory')}
          description={t('inventoryHint')}
          onPress={() => navigation.navigate('Export')}
        />
      </SettingsGroup>
    </>
  );
}
