import { countListedBooks } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';
import { useLibraryValue } from '@/state/records';
import { SelectingTopBar } from '@/entities/selection/SelectingTopBar';
import { useSelectable, type Selection } from '@/entities/selection/useSelection';
import { useAddBook } from '@/entities/book/useAddBook';

export function BooksTopBar({
  books,
  selection,
}: {
  /** Undefined while they are first being sorted. */
  books: readonly Book[] | undefined;
  selection: Selection;
}): ReactElement {
  const { t } = useTranslation(['library', 'shelf', 'book']);
  const navigation = useNavigation();
  const addBook = useAddBook();
  const count = useLibraryValue(countListedBooks);
  useSelectable(selection, books);
  return (
    <SelectingTopBar
      title={t('allBooks')}
      meta={t('shelf:books', { count })}
      selection={selection}
      hasBooks={(books?.length ?? count) > 0}
    >
      <IconButton icon={Search} label={t('search')} onPress={() => navigation.navigate('Search')} />
      <IconButton icon={Plus} variant="solid" label={t('book:add')} onPress={() => addBook()} />
    </SelectingTopBar>
  );
}
