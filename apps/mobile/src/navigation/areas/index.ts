import type { ReaderRoutes } from '../../routes';
import type { ScreenTable } from '../screenTable';
import { accountScreens } from './account';
import { booksScreens } from './books';
import { libraryScreens } from './library';
import { planScreens } from './plan';
import { syncScreens } from './sync';

export const readerScreens: ScreenTable<ReaderRoutes> = {
  ...accountScreens,
  ...booksScreens,
  ...libraryScreens,
  ...planScreens,
  ...syncScreens,
};
