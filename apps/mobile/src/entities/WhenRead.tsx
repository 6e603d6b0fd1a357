import { Suspense, type ReactElement, type ReactNode } from 'react';
import { useArrivals } from '@/state/deviceLibrary';

interface Props {
  fallback?: ReactNode;
  children: ReactNode;
}

const Attempt = ({ children }: { count: number; children: ReactNode }): ReactNode => children;

/**
 * Shows its children as soon as the records that they read have arrived. Left to itself, React keeps
 * a fallback up for 300 ms; given a new one, it tries again at once.
 */
export function WhenRead({ fallback, children }: Props): ReactElement {
  const arrivals = useArrivals();
  return <Suspense fallback={<Attempt count={arrivals}>{fallback}</Attempt>}>{children}</Suspense>;
}
