export type HeldKeysListener = (codes: ReadonlySet<string>) => void;

/** Tells which keys are down whenever that changes. A phone has none. Returns the way to stop. */
export function watchHeldKeys(_listener: HeldKeysListener): () => void {
  return () => undefined;
}
