import type { SearchHit } from '@rafta/logic/search';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Caption, Meta } from '@/components/text/Meta';
import { useNavigation } from '@/lib/navigation';
import { useHasLasted } from '@/lib/useHasLasted';
import { useTheme } from '@/theme';
import { LongList } from '@/components/lists/LongList';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { SearchHitRow, type HitSlots } from './SearchHitRow';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';
import { useSelectable, type Selection } from '@/entities/selection/useSelection';
import { WhenRead } from '@/entities/WhenRead';
import { useLibrary } from '@/state/records';

const HITS_PER_PAGE = 50;
/** For an answer that comes sooner, a skeleton would only flash. */
const SLOW_MS = 400;

interface Props extends HitSlots {
  query: string;
  selection: Selection;
}

/** "Select all" takes the surest kind of hit that there is: a book, then a passage, then a close match. */
function useSelectableHits(selection: Selection, hits: readonly SearchHit[]): void {
  const library = useLibrary();
  const isSelecting = selection.ids !== null;
  const [shown, all] = useMemo(() => {
    if (!isSelecting || library.kept) return [];
    const exact = hits.filter(({ isClose }) => !isClose);
    const surest = [exact.filter(({ entity }) => entity === 'book'), exact].find(
      (some) => some.length > 0,
    );
    return [hits, surest ?? hits].map((some) =>
      some.flatMap(({ bookId }) => library.row('book', bookId) ?? []),
    );
  }, [hits, isSelecting, library]);
  useSelectable(selection, shown, all);
}

export function SearchResults({ query, selection, ...slots }: Props): ReactElement {
  const { t } = useTranslation('search');
  const { space } = useTheme();
  const [reach, setReach] = useState({ query, limit: HITS_PER_PAGE });
  const paged = reach.query === query ? reach.limit : HITS_PER_PAGE;
  const limit = selection.ids ? Infinity : paged;
  const { hits, total, complete, query: answered } = useLibrarySearch(query, { limit });
  useSelectableHits(selection, hits);
  const isSlow = useHasLasted(!complete && hits.length === 0, SLOW_MS);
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
          <WhenRead fallback={<LoadingHit />}>
            <SearchHitRow
              {...item}
              {...slots}
              selection={selection}
              query={item.entity === 'book' ? '' : answered}
            />
          </WhenRead>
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
      ListEmptyComponent={isSlow ? <BooksSkeleton /> : <NoHits query={complete ? query : ''} />}
    />
  );
}

function LoadingHit(): ReactElement {
  const { size, space } = useTheme();
  return (
    <View style={{ paddingVertical: space.md }}>
      <Skeleton height={size.coverRowHeight} />
    </View>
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
