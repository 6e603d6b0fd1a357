import { SearchScreen } from '@/screens/library/SearchScreen';
import { lazyScreen, type ScreenTable } from '../screenTable';

export const libraryScreens = {
  Room: {
    component: lazyScreen(() => import('@/screens/library/RoomScreen'), 'RoomScreen'),
    path: 'rooms/:roomId',
    early: true,
  },
  Bookcase: {
    component: lazyScreen(() => import('@/screens/library/BookcaseScreen'), 'BookcaseScreen'),
    path: 'bookcases/:bookcaseId',
    early: true,
  },
  Shelf: {
    component: lazyScreen(() => import('@/screens/library/ShelfScreen'), 'ShelfScreen'),
    path: 'shelves/:shelfId',
  },
  Unplaced: {
    component: lazyScreen(() => import('@/screens/library/UnplacedScreen'), 'UnplacedScreen'),
    path: 'unplaced',
  },
  Books: {
    component: lazyScreen(() => import('@/screens/library/BooksScreen'), 'BooksScreen'),
    path: 'books',
    early: true,
  },
  Search: { component: SearchScreen, path: 'search', early: true },
  Book: {
    component: lazyScreen(() => import('@/screens/library/BookScreen'), 'BookScreen'),
    path: 'books/:bookId',
    early: true,
  },
  BookPhoto: {
    component: lazyScreen(() => import('@/screens/library/BookPhotoScreen'), 'BookPhotoScreen'),
    path: 'photos/:photoId',
  },
  EditBook: {
    component: lazyScreen(() => import('@/screens/library/EditBookScreen'), 'EditBookScreen'),
    path: 'books/:bookId/edit',
    modal: true,
  },
  GoneBooks: {
    component: lazyScreen(() => import('@/screens/library/GoneBooksScreen'), 'GoneBooksScreen'),
    path: 'gone',
  },
  Duplicates: {
    component: lazyScreen(() => import('@/screens/library/DuplicatesScreen'), 'DuplicatesScreen'),
    path: 'duplicates',
  },
  Combine: {
    component: lazyScreen(() => import('@/screens/library/CombineScreen'), 'CombineScreen'),
    path: 'household/combine',
  },
} satisfies ScreenTable;
