/** Asks that the app's data be kept when space runs short. A phone keeps it anyway. */
export const requestPersistentStorage = (): void => undefined;
