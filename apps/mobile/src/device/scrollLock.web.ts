/** Keeps the browser from turning a drag into a scroll. Gives the function that stops watching. */
export function lockScrollWhile(isLocked: () => boolean): () => void {
  const prevent = (event: Event): void => {
    if (event.cancelable && isLocked()) event.preventDefault();
  };
  // A browser settles whether a touch can be cancelled as it starts, so this listens beforehand.
  document.addEventListener('touchmove', prevent, { passive: false, capture: true });
  return () => document.removeEventListener('touchmove', prevent, { capture: true });
}
