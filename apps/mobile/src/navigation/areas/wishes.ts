import type { WishesRoutes } from '../../routes/wishes';
import type { ScreenTable } from '../screenTable';

export const wishesScreens: ScreenTable<WishesRoutes> = {};
