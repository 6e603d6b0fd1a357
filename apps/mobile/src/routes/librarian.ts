export type LibrarianRoutes = Record<never, never>;
