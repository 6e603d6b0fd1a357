import { MissingBook } from '../../features/books/MissingBook';
import type { PagesRoutes } from '../../routes/pages';
import type { ScreenTable } from '../screenTable';

export const pagesScreens: ScreenTable<PagesRoutes> = {
  Review: { component: MissingBook, path: 'books/:bookId/review', modal: true },
  Quotes: { component: MissingBook, path: 'quotes', tab: 'Reading' },
  Passage: { component: MissingBook, path: 'passages/:entity/:id', tab: 'Reading' },
};
