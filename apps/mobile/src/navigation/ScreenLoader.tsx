import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { WhenLoaded } from '@/entities/WhenLoaded';
import { WhenRead } from '@/entities/WhenRead';
import { LoadingScreen } from '@/screens/shell/LoadingScreen';
import { hurryLoading } from '@/state/deviceLibrary';
import type { ScreenSettings } from './screenTable';

interface Props extends Pick<ScreenSettings, 'early'> {
  children: ReactNode;
}

function AwaitingRecords(): ReactElement {
  useFocusEffect(hurryLoading);
  return <LoadingScreen />;
}

/** Stands in for a screen until its code and the records that it needs have loaded. */
export function ScreenLoader({ early, children }: Props): ReactElement {
  return (
    <WhenRead fallback={<LoadingScreen />}>
      {early ? children : <WhenLoaded fallback={<AwaitingRecords />}>{children}</WhenLoaded>}
    </WhenRead>
  );
}
