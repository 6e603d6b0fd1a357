export type LibrarianServices = Record<never, never>;
