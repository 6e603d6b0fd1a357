import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Caption, Meta } from '@/components/text/Meta';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';
import { LongList } from '@/components/lists/LongList';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { SearchHitRow, type HitSlots } from './SearchHitRow';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';

const HITS_PER_PAGE = 50;

export function SearchResults({ query, ...slots }: HitSlots & { query: string }): ReactElement {
  const { t } = useTranslation('search');
  const { space } = useTheme();
  const [reach, setReach] = useState({ query, limit: HITS_PER_PAGE });
  const limit = reach.query === query ? reach.limit : HITS_PER_PAGE;
  const { hits, total, complete, query: answered } = useLibrarySearch(query, { limit });
  return (
    <LongList
      data={hits}
      subject={answered}
      keyExtractor={({ entity, id }) => entity + id}
      getItemType={({ entity }) => entity}
      renderItem={({ item, index }) => (
        <>
          {item.isClose && !hits[index - 1]?.isClose && (
            <Caption role="heading" aria-level={2} style={{ marginTop: space.lg }}>
              {t('close')}
            </Caption>
          )}
          <SearchHitRow {...item} {...slots} query={item.entity === 'book' ? '' : answered} />
        </>
      )}
      onEndReached={() => total > limit && setReach({ query, limit: limit * 2 })}
      ListHeaderComponent={
        <Meta
          style={{ marginTop: space.sm }}
          aria-live="polite"
          parts={[total > 0 && t('results', { count: total })]}
        />
      }
      ListEmptyComponent={query && !complete ? <BooksSkeleton /> : <NoHits query={query} />}
    />
  );
}

function NoHits({ query }: { query: string }): ReactElement {
  const { t } = useTranslation(['search', 'book']);
  const navigation = useNavigation();
  if (!query) {
    return <EmptyState icon={Search} title={t('idleTitle')} message={t('idleMessage')} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noneTitle')}
      message={t('noneMessage')}
      action={{
        label: t('book:add'),
        onPress: () => navigation.navigate('AddBook', { query }),
      }}
    />
  );
}
