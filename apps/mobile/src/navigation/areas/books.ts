import type { BooksRoutes } from '@/routes/books';
import { AddBookScreen } from '@/screens/add/AddBookScreen';
import { BookScreen } from '@/screens/library/BookScreen';
import { BooksScreen } from '@/screens/library/BooksScreen';
import { EditBookScreen } from '@/screens/library/EditBookScreen';
import { SearchScreen } from '@/screens/library/SearchScreen';
import type { ScreenTable } from '../screenTable';

export const booksScreens: ScreenTable<BooksRoutes> = {
  Books: { component: BooksScreen, path: 'books' },
  Search: { component: SearchScreen, path: 'search' },
  Book: { component: BookScreen, path: 'books/:bookId' },
  EditBook: { component: EditBookScreen, path: 'books/:bookId/edit', modal: true },
  AddBook: { component: AddBookScreen, path: 'add', modal: true },
};
