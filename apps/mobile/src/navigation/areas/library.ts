import type { LibraryRoutes } from '../../routes/library';
import { BookcaseScreen } from '../../screens/BookcaseScreen';
import { RoomScreen } from '../../screens/RoomScreen';
import { ShelfScreen } from '../../screens/ShelfScreen';
import { UnplacedScreen } from '../../screens/UnplacedScreen';
import type { ScreenTable } from '../screenTable';

export const libraryScreens: ScreenTable<LibraryRoutes> = {
  Room: { component: RoomScreen, path: 'rooms/:roomId' },
  Bookcase: { component: BookcaseScreen, path: 'bookcases/:bookcaseId' },
  Shelf: { component: ShelfScreen, path: 'shelves/:shelfId' },
  Unplaced: { component: UnplacedScreen, path: 'unplaced' },
};
