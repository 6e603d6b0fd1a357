/** Long work that yields every few milliseconds, so that a screen can draw in between. */
export type Steps<Result> = Generator<void, Result>;

/**
 * Awaited between the steps of asynchronous work, with the share that is done where it is known.
 * Rejecting cancels the work.
 */
export type OnStep = (progress?: number) => Promise<void>;

/** For a stage of the work, whose own progress from 0 to 1 is the whole's from `from` to `to`. */
export const stage =
  (onStep: OnStep | undefined, from: number, to: number): OnStep =>
  async (progress) =>
    onStep?.(progress === undefined ? undefined : Math.min(to, from + progress * (to - from)));

export function atOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runSteps<Result>(steps: Steps<Result>, onStep?: OnStep): Promise<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await onStep?.();
  return step.value;
}

const ITEMS_PER_STEP = 50;

export function* stepThrough<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index] as Item, index);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) yield;
  }
}
