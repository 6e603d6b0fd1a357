import type { Book } from '@rafta/types';
import { useDeferredValue, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout, useTheme } from '@/theme';
import type { Selection } from '../selection/useSelection';
import { LongList } from '@/components/lists/LongList';
import { BookRow, type BookItemProps } from '@/entities/book/BookRow';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { SpreadList } from '@/components/lists/SpreadList';
import { BookTile } from './BookTile';
import { useBookView } from './bookView';
import { NoBooks } from './NoBooks';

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
