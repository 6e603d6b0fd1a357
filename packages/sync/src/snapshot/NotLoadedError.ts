/** Thrown by a read of what is not in memory yet. It is a thenable, so a render that meets it suspends. */
export class NotLoadedError extends Error {
  readonly then: Promise<unknown>['then'];

  /** Once `loading` has resolved, the read can be tried again. */
  constructor(readonly loading: Promise<unknown>) {
    super('These records are still being loaded.');
    this.then = loading.then.bind(loading);
  }
}

/** Repeats a read, which must change nothing, until all that it needs has been loaded. */
export async function whenReadable<Value>(read: () => Value): Promise<Value> {
  for (;;) {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof NotLoadedError)) throw error;
      await error.loading;
    }
  }
}

/** Reads each item. Where several are not loaded, they load side by side and not one after another. */
export function readTogether<Item>(items: readonly Item[], read: (item: Item) => unknown): void {
  const loading: Promise<unknown>[] = [];
  for (const item of items) {
    try {
      read(item);
    } catch (error) {
      if (!(error instanceof NotLoadedError)) throw error;
      loading.push(error.loading);
    }
  }
  if (loading.length > 0) throw new NotLoadedError(Promise.all(loading));
}
