export const CATALOGUE_ERRORS = {} as const;
