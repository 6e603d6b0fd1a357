export type WishesRoutes = Record<never, never>;
