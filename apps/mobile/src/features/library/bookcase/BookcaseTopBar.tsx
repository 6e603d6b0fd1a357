import { countBooksIn, countUnplacedBooks } from '@rafta/logic/shelving';
import type { Bookcase } from '@rafta/types';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';
import { useLibraryValue, useRow } from '@/state/records';
import { useAddBook } from '@/entities/book/useAddBook';
import { OptionsButton } from '../furniture/OptionsButton';
import type { Piece } from '../furniture/useFurnitureMenu';
import { SelectingTopBar } from '@/entities/selection/SelectingTopBar';
import type { Selection } from '@/entities/selection/useSelection';

interface Props {
  bookcase: Bookcase;
  selection: Selection;
  onMenu: (piece: Piece) => void;
}

export function BookcaseTopBar({ bookcase, selection, onMenu }: Props): ReactElement {
  const { id: bookcaseId, name } = bookcase;
  const { t } = useTranslation(['shelf', 'book']);
  const navigation = useNavigation();
  const addBook = useAddBook();
  const room = useRow('room', bookcase.roomId);
  const count = useLibraryValue((library) => countBooksIn(library, 'bookcase', bookcaseId));
  const anyUnplaced = useLibraryValue((library) => countUnplacedBooks(library) > 0);
  const onlyShelfId = useLibraryValue((library) =>
    bookcase.kind === 'shelves' ? undefined : library.children('shelf', bookcaseId)[0]?.id,
  );
  return (
    <SelectingTopBar
      title={name}
      meta={[t('books', { count }), { name: room?.name }]}
      selection={selection}
      hasBooks={count > 0 || anyUnplaced}
    >
      <OptionsButton
        piece={{ entity: 'bookcase', id: bookcaseId, name, onDeleted: navigation.goBack }}
        onMenu={onMenu}
      />
      <IconButton
        icon={Plus}
        variant="solid"
        label={t('book:add')}
        onPress={() => addBook(onlyShelfId)}
      />
    </SelectingTopBar>
  );
}
