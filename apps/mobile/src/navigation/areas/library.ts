import type { LibraryRoutes } from '@/routes/library';
import { BookcaseScreen } from '@/screens/library/BookcaseScreen';
import { RoomScreen } from '@/screens/library/RoomScreen';
import { ShelfScreen } from '@/screens/library/ShelfScreen';
import { UnplacedScreen } from '@/screens/library/UnplacedScreen';
import type { ScreenTable } from '../screenTable';

export const libraryScreens: ScreenTable<LibraryRoutes> = {
  Room: { component: RoomScreen, path: 'rooms/:roomId' },
  Bookcase: { component: BookcaseScreen, path: 'bookcases/:bookcaseId' },
  Shelf: { component: ShelfScreen, path: 'shelves/:shelfId' },
  Unplaced: { component: UnplacedScreen, path: 'unplaced' },
};
