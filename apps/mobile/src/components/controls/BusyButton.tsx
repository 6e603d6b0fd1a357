import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { useBusy } from './useBusy';

/** Spins, and ignores further presses, until what it started is over. */
export function BusyButton({ onPress, ...button }: ComponentProps<typeof Button>): ReactElement {
  const [busy, run] = useBusy(onPress);
  return <Button {...button} loading={busy} onPress={run} />;
}
