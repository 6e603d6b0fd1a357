import type { ReaderRoutes } from '../../routes';
import type { ScreenTable } from '../screenTable';
import { accountScreens } from './account';
import { booksScreens } from './books';
import { libraryScreens } from './library';
import { planScreens } from './plan';
import { syncScreens } from './sync';
import { wishesScreens } from './wishes';
import { readingScreens } from './reading';
import { pagesScreens } from './pages';
import { librarianScreens } from './librarian';
import { peopleScreens } from './people';
import { roomViewScreens } from './roomView';
import { transferScreens } from './transfer';

export const readerScreens: ScreenTable<ReaderRoutes> = {
  ...accountScreens,
  ...booksScreens,
  ...libraryScreens,
  ...planScreens,
  ...wishesScreens,
  ...readingScreens,
  ...pagesScreens,
  ...librarianScreens,
  ...peopleScreens,
  ...roomViewScreens,
  ...transferScreens,
  ...syncScreens,
};
