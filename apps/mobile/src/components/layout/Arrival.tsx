import { createContext, type ReactElement, type ReactNode } from 'react';
import { useDrawnOnce } from './Deferred';

/** False in the first frame of a newly opened screen, in which its bar alone answers the tap. */
export const HasArrived = createContext(true);

export function Arrival({ children }: { children: ReactNode }): ReactElement {
  return <HasArrived value={useDrawnOnce()}>{children}</HasArrived>;
}
