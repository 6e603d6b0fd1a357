import { countConditions, type BookFilter } from '@rafta/logic/books';
import { orderedBooks, orderedShelves } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { readTogether } from '@rafta/sync';
import type { Bookcase } from '@rafta/types';
import type { ReactElement } from 'react';
import { Measured } from '@/components/layout/Measured';
import { Screen } from '@/components/layout/Screen';
import { BookcaseTools } from '@/features/library/bookcase/BookcaseTools';
import { BookcaseTopBar } from '@/features/library/bookcase/BookcaseTopBar';
import { useBookcaseSelection } from '@/features/library/bookcase/useBookcaseSelection';
import { useSpotlight } from '@/features/library/bookcase/useSpotlight';
import { useZoom } from '@/features/library/bookcase/useZoom';
import { ZoomingBookcase } from '@/features/library/bookcase/ZoomingBookcase';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { useFurnitureMenu } from '@/features/library/furniture/useFurnitureMenu';
import type { ScreenProps } from '@/lib/navigation';
import { useLibraryValue } from '@/state/records';
import { SelectionBar } from './SelectionBar';

/** A filter or a query opens the whole bookcase, with the books that match lit. */
interface Params extends BookFilter {
  bookcaseId: string;
  bookId?: string;
  query?: string;
}

/** During a start, this fetches every row that a drag or a zoom can reach. */
function readBookcase(library: Library, bookcaseId: string): Bookcase | undefined {
  if (library.kept) {
    const shelfIds = [null, ...orderedShelves(library, bookcaseId).map(({ id }) => id)];
    readTogether(shelfIds, (id) => orderedBooks(library, id));
  }
  return library.row('bookcase', bookcaseId);
}

export function BookcaseScreen({ route }: ScreenProps<Params>): ReactElement {
  const { bookcaseId, bookId, ...asked } = route.params;
  const bookcase = useLibraryValue((library) => readBookcase(library, bookcaseId));
  const menu = useFurnitureMenu();
  const spotlight = useSpotlight(asked);
  const selection = useBookcaseSelection(bookcaseId, spotlight.isLit);
  const zoom = useZoom(!bookId && (countConditions(asked) > 0 || Boolean(asked.query)));
  if (!bookcase) return <MissingFurniture />;

  return (
    <Screen
      header={<BookcaseTopBar bookcase={bookcase} selection={selection} onMenu={menu.open} />}
      footer={selection.ids && <SelectionBar selection={selection} />}
      scroll={false}
    >
      <BookcaseTools bookcase={bookcase} zoom={zoom} {...spotlight} />
      <Measured>
        {(width, height) => (
          <ZoomingBookcase
            key={bookcaseId}
            bookcase={bookcase}
            isLit={spotlight.isLit}
            zoom={zoom}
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
