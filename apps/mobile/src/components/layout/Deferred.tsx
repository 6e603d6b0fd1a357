import { Suspense, useDeferredValue, type ReactNode } from 'react';

/** For what lies below the fold, or is only a picture: it is drawn after the rest, in slices. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && <Suspense>{children}</Suspense>;
}
