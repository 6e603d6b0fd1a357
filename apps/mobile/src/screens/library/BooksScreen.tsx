import type { BookFilter } from '@rafta/logic/books';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { BookCollection } from '@/features/library/browse/BookCollection';
import { BooksTopBar } from '@/features/library/browse/BooksTopBar';
import { useLinkedFilter } from '@/features/library/browse/bookView';
import { SavedFilters } from '@/features/library/browse/SavedFilters';
import { StatusChips } from '@/features/library/browse/StatusChips';
import { useShownBooks } from '@/features/library/browse/useShownBooks';
import { ViewControls } from '@/features/library/browse/ViewControls';
import { useSelection } from '@/entities/selection/useSelection';
import type { ScreenProps } from '@/lib/navigation';
import { useCount } from '@/state/records';
import { SelectionBar } from './SelectionBar';

export function BooksScreen({ route }: ScreenProps<BookFilter | undefined>): ReactElement {
  useLinkedFilter(route.params);
  const shown = useShownBooks();
  const selection = useSelection();
  const hasBooks = useCount('book') > 0;
  return (
    <Screen
      scroll={false}
      header={<BooksTopBar books={shown?.books} selection={selection} />}
      footer={selection.ids && <SelectionBar selection={selection} />}
    >
      {hasBooks && (
        <>
          <StatusChips shown={shown} />
          <SavedFilters />
          <ViewControls count={shown?.count ?? 0} />
        </>
      )}
      <BookCollection shown={shown} selection={selection} />
    </Screen>
  );
}
