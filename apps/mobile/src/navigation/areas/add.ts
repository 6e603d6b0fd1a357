import { lazyScreen, type ScreenTable } from '../screenTable';

export const addScreens = {
  AddBook: {
    component: lazyScreen(() => import('@/screens/add/AddBookScreen'), 'AddBookScreen'),
    path: 'add',
    modal: true,
  },
  OwnCheck: {
    component: lazyScreen(() => import('@/screens/add/OwnCheckScreen'), 'OwnCheckScreen'),
    path: 'do-i-own-it',
  },
  CheckShelf: {
    component: lazyScreen(() => import('@/screens/add/CheckShelfScreen'), 'CheckShelfScreen'),
    path: 'shelves/:shelfId/check',
  },
  SpineEdges: {
    component: lazyScreen(() => import('@/screens/add/SpineEdgesScreen'), 'SpineEdgesScreen'),
    path: 'shelves/:shelfId/check/:spineKey',
  },
  Wishes: {
    component: lazyScreen(() => import('@/screens/add/WishesScreen'), 'WishesScreen'),
    path: 'wishes',
  },
  EditWish: {
    component: lazyScreen(() => import('@/screens/add/EditWishScreen'), 'EditWishScreen'),
    path: 'wishes/:wishId',
    modal: true,
  },
} satisfies ScreenTable;
