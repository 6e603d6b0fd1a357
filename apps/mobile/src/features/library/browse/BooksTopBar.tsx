import type { Book } from '@rafta/types';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useCount } from '@/state/records';
import { SelectingTopBar } from '../selection/SelectingTopBar';
import type { Selection } from '../selection/useSelection';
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
  const isLocked = useIsLocked();
  const count = useCount('book');
  return (
    <SelectingTopBar
      title={t('allBooks')}
      meta={t('shelf:books', { count })}
      selection={selection}
      hasBooks={(books?.length ?? count) > 0}
      onSelectAll={() =>
        selection.setIds(new Set(books?.flatMap(({ id }) => (isLocked(id) ? [] : id))))
      }
    >
      <IconButton icon={Search} label={t('search')} onPress={() => navigation.navigate('Search')} />
      <IconButton icon={Plus} variant="solid" label={t('book:add')} onPress={() => addBook()} />
    </SelectingTopBar>
  );
}
