import { AddBookScreen } from '@/screens/add/AddBookScreen';
import { EditWishScreen } from '@/screens/add/EditWishScreen';
import { WishesScreen } from '@/screens/add/WishesScreen';
import { lazyScreen, type ScreenTable } from '../screenTable';

export const addScreens = {
  AddBook: { component: AddBookScreen, path: 'add', modal: true },
  OwnCheck: {
    component: lazyScreen(() => import('@/screens/add/OwnCheckScreen'), 'OwnCheckScreen'),
    path: 'do-i-own-it',
  },
  Wishes: { component: WishesScreen, path: 'wishes' },
  EditWish: { component: EditWishScreen, path: 'wishes/:wishId', modal: true },
} satisfies ScreenTable;
