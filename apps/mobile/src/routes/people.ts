export type PeopleRoutes = Record<never, never>;
