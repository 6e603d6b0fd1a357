export const ACCOUNT_ERRORS = {} as const;
