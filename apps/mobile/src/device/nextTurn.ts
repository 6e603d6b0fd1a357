/** Runs `work` once waiting touches and drawing have had their turn. Gives the way to cancel. */
export function onNextTurn(work: () => void): () => void {
  const timer = setTimeout(work, 0);
  return () => clearTimeout(timer);
}
