import type { WishesRoutes } from '@/routes/wishes';
import { EditWishScreen } from '@/screens/add/EditWishScreen';
import { WishesScreen } from '@/screens/add/WishesScreen';
import type { ScreenTable } from '../screenTable';

export const wishesScreens: ScreenTable<WishesRoutes> = {
  Wishes: { component: WishesScreen, path: 'wishes' },
  EditWish: { component: EditWishScreen, path: 'wishes/:wishId', modal: true },
};
