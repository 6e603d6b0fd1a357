/** Undoes what was set up, last first. */
export class Teardown {
  private readonly steps: (() => unknown)[] = [];

  add(step: () => unknown): void {
    this.steps.push(step);
  }

  /** Every step runs once, even when an earlier one fails. */
  readonly close = async (): Promise<void> => {
    const step = this.steps.pop();
    if (!step) return;
    try {
      await step();
    } finally {
      await this.close();
    }
  };
}

export type Closable<T> = T & { close(): Promise<void> };

/** Starts something in steps. A failure half way leaves nothing running. */
export async function closable<T>(start: (teardown: Teardown) => Promise<T>): Promise<Closable<T>> {
  const teardown = new Teardown();
  try {
    return { ...(await start(teardown)), close: teardown.close };
  } catch (error) {
    await teardown.close();
    throw error;
  }
}
