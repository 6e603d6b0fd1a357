import { Suspense, useDeferredValue, useState, type ReactNode } from 'react';
import { useScreenFocused } from './useScreenFocused';

/**
 * For what lies below the fold, or is only a picture: it is drawn after the rest, in slices. If the
 * reader moves on first it waits for their return, since the next screen would wait for it.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isDue = useDeferredValue(useScreenFocused(), false);
  const [isDrawn, setDrawn] = useState(false);
  if (isDue && !isDrawn) setDrawn(true);
  return isDrawn && <Suspense>{children}</Suspense>;
}
