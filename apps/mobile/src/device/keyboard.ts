export type PressedKeysListener = (codes: ReadonlySet<string>) => void;

/**
 * Reports the keys that are down whenever they change; never on a phone. Returns an unsubscribe.
 */
export function onPressedKeysChange(_listener: PressedKeysListener): () => void {
  return () => undefined;
}
