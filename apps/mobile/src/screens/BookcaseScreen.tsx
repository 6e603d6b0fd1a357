import { countBooksIn } from '@rafta/logic/shelving';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useAddBook } from '../features/add/useAddBook';
import { BookcaseBoard } from '../features/library/bookcase/BookcaseBoard';
import { MissingFurniture } from '../features/library/furniture/MissingFurniture';
import { OptionsButton } from '../features/library/furniture/OptionsButton';
import { useFurnitureMenu } from '../features/library/furniture/useFurnitureMenu';
import { Measured } from '../features/library/Measured';
import { MoveActions } from '../features/library/selection/MoveActions';
import { SelectingTopBar } from '../features/library/selection/SelectingTopBar';
import { useSelection } from '../features/library/selection/useSelection';
import type { ScreenProps } from '../routes';
import { useLibraryValue, useRow } from '../state/records';

export function BookcaseScreen({ route, navigation }: ScreenProps<'Bookcase'>): ReactElement {
  const { bookcaseId, bookId } = route.params;
  const { t } = useTranslation('library');
  const bookcase = useRow('bookcase', bookcaseId);
  const room = useRow('room', bookcase?.roomId);
  const count = useLibraryValue((library) => countBooksIn(library, 'bookcase', bookcaseId));
  const anyUnplaced = useLibraryValue((library) => library.count('book', null) > 0);
  const selection = useSelection();
  const menu = useFurnitureMenu();
  const addBook = useAddBook();
  if (!bookcase) return <MissingFurniture />;

  const { name } = bookcase;
  const header = (
    <SelectingTopBar
      title={name}
      meta={[t('books', { count }), room?.name]}
      selection={selection}
      hasBooks={count > 0 || anyUnplaced}
    >
      <OptionsButton
        piece={{ entity: 'bookcase', id: bookcaseId, name, onDeleted: navigation.goBack }}
        onMenu={menu.open}
      />
      <IconButton icon={Plus} variant="solid" label={t('addBook')} onPress={() => addBook()} />
    </SelectingTopBar>
  );
  return (
    <Screen
      header={header}
      footer={selection.ids && <MoveActions selection={selection} />}
      scroll={false}
    >
      <Measured>
        {(width, height) => (
          <BookcaseBoard
            key={bookcaseId}
            bookcaseId={bookcaseId}
            soughtId={bookId}
            selection={selection}
            width={width}
            height={height}
            onMenu={menu.open}
          />
        )}
      </Measured>
      {menu.sheets}
    </Screen>
  );
}
