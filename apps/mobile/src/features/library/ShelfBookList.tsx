import { locateShelf, orderedBooks } from '@rafta/logic/shelving';
import Inbox from 'lucide-react-native/icons/inbox';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/controls/IconButton';
import { Gutters } from '@/components/layout/Gutters';
import { Screen } from '@/components/layout/Screen';
import { useLibraryValue } from '@/state/records';
import { useAddBook } from '@/entities/book/useAddBook';
import { BookRow } from '@/entities/book/BookRow';
import { SpreadList } from '@/components/lists/SpreadList';
import { SelectionActions, type SelectionSlots } from '@/entities/selection/SelectionActions';
import { SelectingTopBar } from '@/entities/selection/SelectingTopBar';
import { selectableItem, useSelectable, useSelection } from '@/entities/selection/useSelection';
import { CheckRow } from './CheckRow';

interface Props extends SelectionSlots {
  /** `null` is Unplaced. */
  shelfId: string | null;
  title: string;
  /** What the shelf belongs to. */
  within?: string;
  options?: ReactNode;
}

/** A whole screen that lists one shelf from left to right, or a pile from its top. */
export function ShelfBookList({ shelfId, title, within, options, ...slots }: Props): ReactElement {
  const { t } = useTranslation(['library', 'book', 'shelf']);
  const standing = useLibraryValue((library) => orderedBooks(library, shelfId));
  const isPile = useLibraryValue((library) => locateShelf(library, shelfId)?.kind === 'pile');
  const books = useMemo(() => (isPile ? [...standing].reverse() : standing), [isPile, standing]);
  const selection = useSelection();
  useSelectable(selection, books);
  const addBook = useAddBook();
  const add = { label: t('book:add'), onPress: (): void => addBook(shelfId ?? undefined) };

  const header = (
    <SelectingTopBar
      title={title}
      meta={[t('shelf:books', { count: books.length }), { name: within }]}
      selection={selection}
      hasBooks={books.length > 0}
    >
      {options}
      {books.length > 0 && <IconButton icon={Plus} variant="solid" {...add} />}
    </SelectingTopBar>
  );
  return (
    <Screen
      header={header}
      footer={selection.ids && <SelectionActions selection={selection} {...slots} />}
      scroll={false}
    >
      {(shelfId !== null || books.length > 0) && (
        <Gutters>
          <CheckRow shelfId={shelfId} />
        </Gutters>
      )}
      {books.length > 0 ? (
        <SpreadList
          data={books}
          extraData={selection.ids}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BookRow {...selectableItem(selection, item)} />}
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
