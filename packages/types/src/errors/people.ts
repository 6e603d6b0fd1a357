export const PEOPLE_ERRORS = {} as const;
