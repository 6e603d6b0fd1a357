import type { ReactElement, ReactNode } from 'react';
import { WhenLoaded } from '@/entities/WhenLoaded';
import { WhenRead } from '@/entities/WhenRead';
import { LoadingScreen } from '@/screens/shell/LoadingScreen';
import type { ScreenSettings } from './screenTable';

interface Props extends Pick<ScreenSettings, 'early'> {
  children: ReactNode;
}

/** Stands in for a screen until its code and the records that it needs have loaded. */
export function ScreenLoader({ early, children }: Props): ReactElement {
  const loading = <LoadingScreen />;
  return (
    <WhenRead fallback={loading}>
      {early ? children : <WhenLoaded fallback={loading}>{children}</WhenLoaded>}
    </WhenRead>
  );
}
