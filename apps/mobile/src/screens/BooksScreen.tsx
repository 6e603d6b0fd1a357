import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { ActiveFilters } from '../features/books/browse/ActiveFilters';
import { BookCollection } from '../features/books/browse/BookCollection';
import { BooksTopBar } from '../features/books/browse/BooksTopBar';
import { StatusChips } from '../features/books/browse/StatusChips';
import { useShownBooks } from '../features/books/browse/useShownBooks';
import { ViewControls } from '../features/books/browse/ViewControls';
import { MoveActions } from '../features/library/selection/MoveActions';
import { useSelection } from '../features/library/selection/useSelection';
import { useCount } from '../state/records';

export function BooksScreen(): ReactElement {
  const shown = useShownBooks();
  const selection = useSelection();
  const hasBooks = useCount('book') > 0;
  return (
    <Screen
      scroll={false}
      header={<BooksTopBar books={shown?.books} selection={selection} />}
      footer={selection.ids && <MoveActions selection={selection} />}
    >
      {hasBooks && (
        <>
          <StatusChips shown={shown} />
          <ActiveFilters />
          <ViewControls count={shown?.books.length ?? 0} />
        </>
      )}
      <BookCollection books={shown?.books} selection={selection} />
    </Screen>
  );
}
