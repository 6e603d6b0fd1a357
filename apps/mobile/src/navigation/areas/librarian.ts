import type { LibrarianRoutes } from '../../routes/librarian';
import type { ScreenTable } from '../screenTable';

export const librarianScreens: ScreenTable<LibrarianRoutes> = {};
