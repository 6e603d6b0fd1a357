import { locateShelf, orderedBooks } from '@rafta/logic/shelving';
import Inbox from 'lucide-react-native/icons/inbox';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { useIsLocked } from '@/state/plan';
import { useLibraryValue } from '@/state/records';
import { useAddBook } from '@/entities/book/useAddBook';
import { BookRow } from '@/entities/book/BookRow';
import { SpreadList } from '@/components/lists/SpreadList';
import { MoveActions } from './selection/MoveActions';
import { SelectingTopBar } from './selection/SelectingTopBar';
import { useSelection } from './selection/useSelection';

interface Props {
  /** `null` is Unplaced. */
  shelfId: string | null;
  title: string;
  /** What the shelf belongs to. */
  within?: string;
  options?: ReactNode;
}

/** A whole screen that lists one shelf from left to right, or a pile from its top. */
export function ShelfBookList({ shelfId, title, within, options }: Props): ReactElement {
  const { t } = useTranslation(['library', 'book', 'shelf']);
  const books = useLibraryValue((library) => orderedBooks(library, shelfId));
  const isPile = useLibraryValue((library) => locateShelf(library, shelfId)?.kind === 'pile');
  const isLocked = useIsLocked();
  const selection = useSelection();
  const addBook = useAddBook();
  const add = { label: t('book:add'), onPress: (): void => addBook(shelfId ?? undefined) };
  const selectAll = (): void =>
    selection.setIds(new Set(books.map(({ id }) => id).filter((id) => !isLocked(id))));

  const header = (
    <SelectingTopBar
      title={title}
      meta={[t('shelf:books', { count: books.length }), { name: within }]}
      selection={selection}
      hasBooks={books.length > 0}
      onSelectAll={selectAll}
    >
      {options}
      {books.length > 0 && <IconButton icon={Plus} variant="solid" {...add} />}
    </SelectingTopBar>
  );
  return (
    <Screen
      header={header}
      footer={selection.ids && <MoveActions selection={selection} />}
      scroll={false}
    >
      {books.length > 0 ? (
        <SpreadList
          data={isPile ? books.slice().reverse() : books}
          extraData={selection.ids}
          keyExtractor={({ id }) => id}
          renderItem={({ item: book }) => (
            <BookRow
              book={book}
              selected={selection.ids?.has(book.id)}
              onPress={() => selection.press(book)}
              onLongPress={() => selection.toggle(book)}
            />
          )}
        />
      ) : (
        <EmptyState
          icon={shelfId ? LibraryBig : Inbox}
          title={t(shelfId ? 'empty.shelfTitle' : 'empty.unplacedTitle')}
          message={t(shelfId ? 'empty.shelf' : 'empty.unplaced')}
          action={add}
        />
      )}
    </Screen>
  );
}
