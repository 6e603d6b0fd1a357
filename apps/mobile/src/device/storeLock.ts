/** Claims a store for this copy of the app, and returns the way to let go. A phone runs only one. */
export const lockStore: (name: string) => Promise<() => void> = () =>
  Promise.resolve(() => undefined);
