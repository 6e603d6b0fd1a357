import { bookFrom } from '@rafta/logic/catalogue';
import type { Edition } from '@rafta/types/endpoints/catalogue';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Meta } from '@/components/text/Meta';
import { SearchField } from '@/components/forms/SearchField';
import { useNavigation } from '@/lib/navigation';
import { LongList } from '@/components/lists/LongList';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { QueryView } from '@/components/feedback/QueryView';
import { AddTarget } from '../AddTarget';
import { ListHead } from '../ListHead';
import type { Adding } from '../useAdding';
import { EditionRow } from './EditionRow';
import { EditionSheet } from './EditionSheet';
import { FailedSources } from './FailedSources';
import { NothingFound } from './NothingFound';
import { useCatalogueSearch } from './useCatalogueSearch';

export function SearchTab({ adding }: { adding: Adding }): ReactElement {
  const { t } = useTranslation('add');
  const navigation = useNavigation();
  const { asked, search, submit } = useCatalogueSearch(adding.query);
  const [opened, setOpened] = useState<Edition>();
  const { results = [], failedSources = [] } = (asked && search.isSuccess && search.data) || {};
  const add = (edition: Edition): Promise<void> => adding.addFound(bookFrom(edition));

  const head = (
    <ListHead>
      <SearchField
        autoFocus={!adding.query}
        label={t('field')}
        value={adding.query}
        onChangeText={(query) => adding.set({ query })}
        onSubmitEditing={submit}
      />
      <AddTarget adding={adding} />
      {results.length > 0 && (
        <>
          <FailedSources names={failedSources} onRetry={search.refetch} />
          <Meta
            role="status"
            parts={search.isFetching ? t('searching') : t('editions', { count: results.length })}
          />
        </>
      )}
    </ListHead>
  );
  const withoutResults = asked ? (
    <QueryView query={search} loading={<BooksSkeleton />}>
      {() =>
        search.isFetching ? (
          <BooksSkeleton />
        ) : (
          <NothingFound
            asked={asked}
            failedSources={failedSources}
            onRetry={search.refetch}
            adding={adding}
          />
        )
      }
    </QueryView>
  ) : (
    <EmptyState icon={Search} title={t('start.title')} message={t('start.message')}>
      <Button
        variant="muted"
        icon={ScanBarcode}
        label={t('start.scan')}
        onPress={() => adding.set({ tab: 'scan', keepScanning: true })}
      />
      <Button
        variant="link"
        label={t('start.photo')}
        onPress={() =>
          navigation.navigate('ShelfPhoto', { shelfId: adding.destination ?? undefined })
        }
      />
    </EmptyState>
  );

  return (
    <>
      <LongList
        subject={asked}
        data={results}
        renderItem={({ item }) => <EditionRow edition={item} onOpen={setOpened} onAdd={add} />}
        ListHeaderComponent={head}
        ListEmptyComponent={withoutResults}
      />
      <EditionSheet edition={opened} onClose={() => setOpened(undefined)} onAdd={add} />
    </>
  );
}
