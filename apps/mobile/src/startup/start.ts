import './strings';
import { queryClient } from '@/api/queries';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { services, type Services } from '@/device/services';
import { catchUpSession, resumeSession } from '@/state/signIn';

function catchUp(): void {
  void catchUpSession();
  void queryClient.refetchQueries({ type: 'active', stale: true });
}

/** Starts reading the device's storage, which needs no screen's code. Resolves once the session is known. */
export function start(given: Services): Promise<void> {
  Object.assign(services, given);
  onForeground(catchUp);
  onReconnect(catchUp);
  return resumeSession();
}
