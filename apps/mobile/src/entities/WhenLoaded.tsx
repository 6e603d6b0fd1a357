import type { ReactNode } from 'react';
import { useLibraryValue } from '@/state/records';

interface Props {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Holds back what reads the library outside a render, for as long as a snapshot stands in for it. */
export function WhenLoaded({ fallback, children }: Props): ReactNode {
  return useLibraryValue(({ kept }) => Boolean(kept)) ? fallback : children;
}
