export type RoomViewRoutes = Record<never, never>;
