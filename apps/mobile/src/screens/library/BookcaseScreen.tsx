import type { ReactElement } from 'react';
import { Measured } from '@/components/layout/Measured';
import { Screen } from '@/components/layout/Screen';
import { BookcaseBoard } from '@/features/library/bookcase/BookcaseBoard';
import { BookcaseTopBar } from '@/features/library/bookcase/BookcaseTopBar';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { useFurnitureMenu } from '@/features/library/furniture/useFurnitureMenu';
import { MoveActions } from '@/features/library/selection/MoveActions';
import { useSelection } from '@/features/library/selection/useSelection';
import type { ScreenProps } from '@/lib/navigation';
import { useRow } from '@/state/records';

interface Params {
  bookcaseId: string;
  bookId?: string;
}

export function BookcaseScreen({ route }: ScreenProps<Params>): ReactElement {
  const { bookcaseId, bookId } = route.params;
  const bookcase = useRow('bookcase', bookcaseId);
  const selection = useSelection();
  const menu = useFurnitureMenu();
  if (!bookcase) return <MissingFurniture />;

  return (
    <Screen
      header={<BookcaseTopBar bookcase={bookcase} selection={selection} onMenu={menu.open} />}
      footer={selection.ids && <MoveActions selection={selection} />}
      scroll={false}
    >
      <Measured>
        {(width, height) => (
          <BookcaseBoard
            key={bookcaseId}
            bookcaseId={bookcaseId}
            highlightedId={bookId}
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
