import type { RoomViewRoutes } from '../../routes/roomView';
import type { ScreenTable } from '../screenTable';

export const roomViewScreens: ScreenTable<RoomViewRoutes> = {};
