export type PagesRoutes = Record<never, never>;
