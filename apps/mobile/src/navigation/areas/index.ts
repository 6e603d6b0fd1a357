import type { ReaderRoutes } from '@/routes';
import type { ScreenTable } from '../screenTable';
import { accountScreens } from './account';
import { booksScreens } from './books';
import { libraryScreens } from './library';
import { planScreens } from './plan';
import { syncScreens } from './sync';
import { wishesScreens } from './wishes';
import { readingScreens } from './reading';
import { librarianScreens } from './librarian';
import { peopleScreens } from './people';
import { roomViewScreens } from './roomView';
import { transferScreens } from './transfer';
import { writingScreens } from './writing';

export const readerScreens: ScreenTable<ReaderRoutes> = {
  ...accountScreens,
  ...booksScreens,
  ...libraryScreens,
  ...planScreens,
  ...wishesScreens,
  ...readingScreens,
  ...writingScreens,
  ...librarianScreens,
  ...peopleScreens,
  ...roomViewScreens,
  ...transferScreens,
  ...syncScreens,
};
