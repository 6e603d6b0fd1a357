import type { PressedKeysListener } from './keyboard';

export function onPressedKeysChange(listener: PressedKeysListener): () => void {
  const held = new Set<string>();
  const watching = new AbortController();
  const { signal } = watching;
  const releaseAll = (): void => {
    held.clear();
    listener(held);
  };
  const onKey = ({ type, code, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent): void => {
    // A shortcut belongs to the browser, which may never report its release.
    if (altKey || ctrlKey || metaKey) return releaseAll();
    if (repeat) return;
    if (type === 'keydown') held.add(code);
    else held.delete(code);
    listener(held);
  };
  window.addEventListener('keydown', onKey, { signal });
  window.addEventListener('keyup', onKey, { signal });
  window.addEventListener('blur', releaseAll, { signal });
  return () => {
    watching.abort();
    releaseAll();
  };
}
