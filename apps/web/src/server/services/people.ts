export type PeopleServices = Record<never, never>;
