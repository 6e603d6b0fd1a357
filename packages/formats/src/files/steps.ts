/** Long work that yields every few milliseconds, so that a screen can draw in between. */
export type Steps<Result> = Generator<void, Result>;

export function atOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

const ITEMS_A_STEP = 50;

export function* stepThrough<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index] as Item, index);
    if (index % ITEMS_A_STEP === ITEMS_A_STEP - 1) yield;
  }
}
