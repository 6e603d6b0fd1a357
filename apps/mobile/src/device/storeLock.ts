/**
 * Locks a store for this instance of the app, and resolves to the release. A phone runs only one.
 */
export const lockStore: (name: string) => Promise<() => void> = () =>
  Promise.resolve(() => undefined);
