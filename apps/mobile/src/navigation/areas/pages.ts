import type { PagesRoutes } from '../../routes/pages';
import type { ScreenTable } from '../screenTable';

export const pagesScreens: ScreenTable<PagesRoutes> = {};
