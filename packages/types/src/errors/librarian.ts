export const LIBRARIAN_ERRORS = {} as const;
