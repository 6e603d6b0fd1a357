import { bookFrom } from '@rafta/logic/catalogue';
import type { Edition } from '@rafta/types/endpoints/catalogue';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { SearchField } from '@/components/forms/SearchField';
import { LongList } from '@/components/lists/LongList';
import { Meta } from '@/components/text/Meta';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { AddTarget } from '../AddTarget';
import { ListHeader } from '../ListHeader';
import type { AddFlow } from '../useAddFlow';
import { EditionRow } from './EditionRow';
import { EditionSheet } from './EditionSheet';
import { NothingFound } from './NothingFound';
import { useCatalogueSearch } from './useCatalogueSearch';

export function SearchTab({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation('add');
  const navigation = useNavigation();
  const { asked, search, submit } = useCatalogueSearch(flow.query);
  const [opened, setOpened] = useState<Edition>();
  const { results = [], failedSources = [] } = (asked && search.isSuccess && search.data) || {};
  const add = (edition: Edition): Promise<void> => flow.addFound(bookFrom(edition));

  const head = (
    <ListHeader>
      <SearchField
        autoFocus={!flow.query}
        label={t('field')}
        value={flow.query}
        onChangeText={(query) => flow.set({ query })}
        onSubmitEditing={submit}
      />
      <AddTarget flow={flow} />
      {results.length > 0 && (
        <>
          <FailedSources names={failedSources} onRetry={search.refetch} />
          <Meta
            role="status"
            parts={search.isFetching ? t('searching') : t('editions', { count: results.length })}
          />
        </>
      )}
    </ListHeader>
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
            flow={flow}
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
        onPress={() => flow.set({ tab: 'scan', keepScanning: true })}
      />
      <Button
        variant="link"
        label={t('start.photo')}
        onPress={() =>
          navigation.navigate('ShelfPhoto', { shelfId: flow.destination ?? undefined })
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

function FailedSources({
  names,
  onRetry,
}: {
  names: string[];
  onRetry: () => unknown;
}): ReactElement | null {
  const { t } = useTranslation(['add', 'common']);
  const { formatList } = useFormat();
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('partial', { names: formatList(names) })}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
