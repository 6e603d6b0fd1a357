import type { ReadingRoutes } from '../../routes/reading';
import type { ScreenTable } from '../screenTable';

export const readingScreens: ScreenTable<ReadingRoutes> = {};
