export type ReadingRoutes = Record<never, never>;
