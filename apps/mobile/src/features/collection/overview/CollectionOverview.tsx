import { filterBooks, MYSELF, type BookFilter } from '@rafta/logic/books';
import { overviewOf, type Overview } from '@rafta/logic/collection';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Printer from 'lucide-react-native/icons/printer';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Figures } from '@/components/display/Figures';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Column, Columns } from '@/components/layout/Columns';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import { useAddBook } from '@/entities/book/useAddBook';
import { useOwnerName } from '@/entities/owner/useOwnerName';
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

/** Of the whole household's books, or of one member's. */
export function CollectionOverview(): ReactElement {
  const { t } = useTranslation('owners');
  const nameOf = useOwnerName();
  const housemateIds = useRows('housemate').map(({ id }) => id);
  const [chosen, setChosen] = useState<string>();
  const owners = housemateIds.length > 0 ? [MYSELF, ...housemateIds] : [];
  const owner = owners.find((id) => id === chosen);
  return (
    <>
      {owners.length > 0 && (
        <ChipRow bleed label={t('owner')}>
          <Chip label={t('everyone')} selected={!owner} onPress={() => setChosen(undefined)} />
          {owners.map((id) => (
            <Chip
              key={id}
              label={nameOf(id === MYSELF ? null : id)}
              selected={id === owner}
              onPress={() => setChosen(id)}
            />
          ))}
        </ChipRow>
      )}
      <OwnedBooks owner={owner} />
    </>
  );
}

function OwnedBooks({ owner }: Pick<BookFilter, 'owner'>): ReactElement {
  const { t } = useTranslation('overview');
  const { radius, size } = useTheme();
  const addBook = useAddBook();
  const library = useLibrary();
  const books = useRows('book');
  const today = useToday(({ date }) => date);
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  const count = useCallback(
    () => overviewOf(library, filterBooks(library, books, { owner }), today),
    [books, library, owner, today],
  );
  const overview = useTask(count).value;

  if (overview && overview.books > 0) return <Charts overview={overview} owner={owner} />;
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

function Charts({ overview, owner }: { overview: Overview; owner?: string }): ReactElement {
  const { t } = useTranslation('overview');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { books, authors, pages, notOwned } = overview;
  // The list must hold exactly the books that were counted.
  const showBooks = (filter: BookFilter): void =>
    navigation.push('Books', {
      ...filter,
      ...(notOwned > 0 && { ownership: 'owned' }),
      ...(owner && { owner }),
    });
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
