import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** False at first. What it then adds is drawn in slices, between which frames and touches go on. */
export function useDrawnOnce(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => startTransition(() => setDrawn(true)), []);
  return drawn;
}

/** Follows what lies around it, so that a tap is answered first. One inside another follows that. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDrawnOnce() && children;
}
