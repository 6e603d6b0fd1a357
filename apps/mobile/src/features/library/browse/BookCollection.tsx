import type { Book } from '@rafta/types';
import LibraryBig from 'lucide-react-native/icons/library-big';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LongList } from '@/components/lists/LongList';
import { SpreadList } from '@/components/lists/SpreadList';
import { BookRow, type BookItemProps } from '@/entities/book/BookRow';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useAddBook } from '@/entities/book/useAddBook';
import { useCount } from '@/state/records';
import { useLayout, useTheme } from '@/theme';
import type { Selection } from '../selection/useSelection';
import { BookTile } from './BookTile';
import { useBookView } from './bookView';

interface Props {
  /** Undefined while they are first being sorted. */
  books: readonly Book[] | undefined;
  selection: Selection;
}

export function BookCollection({ books, selection }: Props): ReactElement {
  const { space } = useTheme();
  const { columns, contentWidth, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const [view] = useBookView();
  const layout = useDeferredValue(view.layout);
  const inGrid = layout === 'grid';
  // Each tile is centred in its cell, which leaves half of the gap on either side.
  const margin = inGrid ? gutter - space.sm / 2 : gutter;
  const tileWidth =
    Math.floor((contentWidth - insets.left - insets.right - 2 * margin) / columns) - space.sm;

  const itemProps = (book: Book): BookItemProps => ({
    book,
    selected: selection.ids?.has(book.id),
    onPress: () => selection.press(book),
    onLongPress: () => selection.toggle(book),
  });
  const List = inGrid ? LongList : SpreadList;
  return (
    <List
      key={layout}
      data={books}
      subject={JSON.stringify(view)}
      numColumns={inGrid ? columns : 1}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: space.xxl }}
      renderItem={({ item }) =>
        inGrid ? (
          <BookTile width={tileWidth} {...itemProps(item)} />
        ) : (
          <BookRow {...itemProps(item)} />
        )
      }
      ListEmptyComponent={books ? NoBooks : BooksSkeleton}
    />
  );
}

function NoBooks(): ReactElement {
  const { t } = useTranslation(['browse', 'book']);
  const [, change] = useBookView();
  const addBook = useAddBook();
  return useCount('book') === 0 ? (
    <EmptyState
      icon={LibraryBig}
      title={t('book:noBooks')}
      message={t('emptyMessage')}
      action={{ label: t('book:add'), onPress: () => addBook() }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('book:noMatch')}
      message={t('noneMessage')}
      action={{ label: t('showAll'), onPress: () => change({ status: null, filter: {} }) }}
    />
  );
}
