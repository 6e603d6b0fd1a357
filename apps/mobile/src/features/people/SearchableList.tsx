import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Pages } from '@/api/pagedQueries';
import { SearchField } from '@/components/forms/SearchField';
import { TabPage } from './TabPage';
import { useDebouncedText } from '@/components/forms/useDebouncedText';
import { useLayout, useTheme } from '@/theme';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { SpreadList } from '@/components/lists/SpreadList';
import { RequestFailed } from '@/components/feedback/RequestFailed';
import { PullToRefresh } from './PullToRefresh';

interface Props<Page, Item> {
  label: string;
  pages: Pages<Page>;
  /** The text that `pages` was asked for. */
  query: string;
  /** Called once typing has paused. */
  onSearch: (text: string) => void;
  itemsOf: (page: Page) => Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

const MAX_QUERY_LENGTH = 200;

/** A search field over a list that the server searches and pages. */
export function SearchableList<Page, Item>(props: Props<Page, Item>): ReactElement {
  const { label, pages, query, onSearch, itemsOf, keyOf, renderItem, empty } = props;
  const { space } = useTheme();
  const { gutter } = useLayout();
  const [typed, setTyped] = useState(query);
  useDebouncedText(typed.trim(), onSearch);

  const { data, error, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage } = pages;
  const items = error && !isFetchNextPageError ? [] : (data?.pages.flatMap(itemsOf) ?? []);
  const failure = error && !isFetching && (
    <RequestFailed error={error} onRetry={isFetchNextPageError ? fetchNextPage : pages.refetch} />
  );
  const isLoading = isFetching && (error || !data || pages.isPlaceholderData);

  return (
    <>
      <View style={{ paddingHorizontal: gutter, paddingTop: space.md, paddingBottom: space.xs }}>
        <SearchField
          label={label}
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {items.length === 0 ? (
        <TabPage>{failure || (isLoading ? <BooksSkeleton /> : empty)}</TabPage>
      ) : (
        <SpreadList
          refreshControl={<PullToRefresh />}
          data={items}
          subject={query}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderItem(item)}
          onEndReached={() =>
            hasNextPage &&
            !error &&
            void fetchNextPage({ cancelRefetch: !pages.isFetchingNextPage })
          }
          ListFooterComponent={failure || (hasNextPage ? <BooksSkeleton /> : null)}
        />
      )}
    </>
  );
}
