import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Pages } from '@/api/pagedQueries';
import { SearchField } from '@/components/forms/SearchField';
import { TabPage } from '@/components/layout/TabPage';
import { useDebouncedText } from '@/components/forms/useDebouncedText';
import { useLayout, useTheme } from '@/theme';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { SpreadList } from '@/components/lists/SpreadList';
import { RequestFailed } from '@/components/feedback/RequestFailed';

interface Props<Page, Item> {
  label: string;
  pages: Pages<Page>;
  /** The text that `pages` was asked for. */
  searched: string;
  /** Called once typing has paused. */
  onSearch: (text: string) => void;
  itemsOf: (page: Page) => Item[];
  keyOf: (item: Item) => string;
  draw: (item: Item) => ReactElement;
  empty: ReactElement;
}

const LONGEST_SEARCH = 200;

/** A search field over a list that the server searches and pages. */
export function SearchedList<Page, Item>(props: Props<Page, Item>): ReactElement {
  const { label, pages, searched, onSearch, itemsOf, keyOf, draw, empty } = props;
  const { space } = useTheme();
  const { gutter } = useLayout();
  const [typed, setTyped] = useState(searched);
  useDebouncedText(typed.trim(), onSearch);

  const { data, error, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage } = pages;
  const items = error && !isFetchNextPageError ? [] : (data?.pages.flatMap(itemsOf) ?? []);
  const failure = error && !isFetching && (
    <RequestFailed error={error} onRetry={isFetchNextPageError ? fetchNextPage : pages.refetch} />
  );
  const awaited = isFetching && (error || !data || pages.isPlaceholderData);

  return (
    <>
      <View style={{ paddingHorizontal: gutter, paddingTop: space.md, paddingBottom: space.xs }}>
        <SearchField
          label={label}
          maxLength={LONGEST_SEARCH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {items.length === 0 ? (
        <TabPage>{failure || (awaited ? <BooksSkeleton /> : empty)}</TabPage>
      ) : (
        <SpreadList
          data={items}
          subject={searched}
          keyExtractor={keyOf}
          renderItem={({ item }) => draw(item)}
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
