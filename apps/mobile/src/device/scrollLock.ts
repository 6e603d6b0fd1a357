/** On a phone the gesture that wins a touch already keeps it from the lists underneath. */
export const lockScrollWhile: (isLocked: () => boolean) => () => void = () => () => undefined;
