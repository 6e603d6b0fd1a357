import type { BookListing, BookSection } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import { chunk } from 'es-toolkit';
import LibraryBig from 'lucide-react-native/icons/library-big';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LongList, type ListControls } from '@/components/lists/LongList';
import { BookRow, type BookItemProps } from '@/entities/book/BookRow';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useAddBook } from '@/entities/book/useAddBook';
import { useCount } from '@/state/records';
import { useLayout, useTheme } from '@/theme';
import type { Selection } from '@/entities/selection/useSelection';
import { BookTile } from './BookTile';
import { MIN_LONG_LIST, useBookView, type BookLayout } from './bookView';
import { LetterRail } from './LetterRail';
import { SectionHeading } from './SectionHeading';
import { SmallBookTile } from './SmallBookTile';

/** Books side by side or, with none, the section's heading. */
interface Line {
  section: BookSection;
  books: Book[];
}

function asOne(sections: BookSection[]): BookSection {
  const books = sections.flatMap((section) => section.books);
  return { heading: null, books, count: books.length };
}

const linesOf = (sections: BookSection[], columns: number, headed: boolean): Line[] =>
  (headed ? sections.filter(({ books }) => books.length > 0) : [asOne(sections)]).flatMap(
    (section) =>
      [...(headed ? [[]] : []), ...chunk(section.books, columns)].map((books) => ({
        section,
        books,
      })),
  );

const NO_SECTIONS: BookSection[] = [];
// With FlashList's default delay, a report from before a jump would arrive after it.
const VIEWABILITY = { itemVisiblePercentThreshold: 30, minimumViewTime: 0 };
const ITEMS = { grid: BookTile, dense: SmallBookTile, list: RowCell };

interface Props {
  /** Null while the books are first being sorted. */
  shown: BookListing | null;
  selection: Selection;
}

export function BookCollection({ shown, selection }: Props): ReactElement {
  const [view] = useBookView();
  const layout = useDeferredValue(view.layout);
  const list = useRef<ListControls>(null);
  const [current, setCurrent] = useState(0);
  const jumpedTo = useRef<BookSection>(undefined);
  const jumpsUnderWay = useRef(0);
  const sections = shown?.sections ?? NO_SECTIONS;
  const sort = shown?.sort ?? view.sort;
  const headed = sections.length > 1 && (shown?.count ?? 0) >= MIN_LONG_LIST;
  const hasRail = headed && (sort === 'title' || sort === 'author');
  const { columns, gap, width, padding } = useColumns(layout, hasRail);
  const lines = useMemo(() => linesOf(sections, columns, headed), [columns, headed, sections]);
  const Item = ITEMS[layout];

  async function jumpTo(index: number): Promise<void> {
    jumpedTo.current = sections[index];
    setCurrent(index);
    jumpsUnderWay.current += 1;
    await list.current?.jumpTo(lines.findIndex(({ section }) => section === sections[index]));
    jumpsUnderWay.current -= 1;
  }

  // The last letters cannot scroll to the top, so one that was jumped to stays current while in view.
  function follow({ viewableItems }: { viewableItems: { item?: Line }[] }): void {
    if (jumpsUnderWay.current > 0) return;
    const inView = viewableItems.map(({ item }) => item?.section);
    const leading = inView.includes(jumpedTo.current) ? jumpedTo.current : inView[0];
    setCurrent(hasRail && leading ? Math.max(0, sections.indexOf(leading)) : 0);
  }

  const renderLine = ({ item: { section, books } }: { item: Line }): ReactElement =>
    books.length === 0 ? (
      <SectionHeading {...section} sort={sort} />
    ) : (
      <View style={[styles.line, { gap }]}>
        {books.map((book, column) => (
          <Item
            key={column}
            book={book}
            width={width}
            selected={selection.ids?.has(book.id)}
            onPress={() => selection.press(book)}
            onLongPress={() => selection.toggle(book)}
          />
        ))}
      </View>
    );

  return (
    <View style={[styles.line, styles.fill]}>
      <View style={styles.fill}>
        <LongList
          key={layout}
          controls={list}
          data={lines}
          subject={JSON.stringify(view)}
          keyExtractor={({ section, books }) => books[0]?.id ?? String(section.heading)}
          getItemType={({ books }) => (books.length === 0 ? 'heading' : 'books')}
          contentContainerStyle={padding}
          renderItem={renderLine}
          viewabilityConfig={VIEWABILITY}
          onViewableItemsChanged={follow}
          ListFooterComponent={shown && !shown.books && shown.count > 0 ? BooksSkeleton : null}
          ListEmptyComponent={shown ? NoBooks : BooksSkeleton}
        />
      </View>
      {hasRail && (
        <LetterRail
          letters={sections.map(({ heading }) => heading ?? '?')}
          current={current}
          onJump={jumpTo}
        />
      )}
    </View>
  );
}

interface Columns {
  columns: number;
  gap: number;
  width: number;
  padding: Record<'paddingLeft' | 'paddingRight' | 'paddingBottom', number>;
}

function useColumns(layout: BookLayout, hasRail: boolean): Columns {
  const { size, space } = useTheme();
  const { columns: largeCovers, contentWidth, gutter, sizeClass } = useLayout();
  const insets = useSafeAreaInsets();
  const room = contentWidth - insets.left - insets.right - gutter - (hasRail ? size.touch : gutter);
  const gap = layout === 'list' ? gutter : space.sm;
  const columns = {
    grid: largeCovers,
    dense: Math.max(largeCovers, Math.round(room / (size.coverDense + gap))),
    list: sizeClass === 'wide' ? 2 : 1,
  }[layout];
  return {
    columns,
    gap,
    width: Math.floor((room + gap) / columns) - gap,
    padding: { paddingLeft: gutter, paddingRight: hasRail ? 0 : gutter, paddingBottom: space.xxl },
  };
}

function RowCell({ width, ...row }: BookItemProps & { width: number }): ReactElement {
  return (
    <View style={{ width }}>
      <BookRow {...row} />
    </View>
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
      action={{ label: t('showAll'), onPress: () => change({ filter: {} }) }}
    />
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' }, fill: { flex: 1 } });
