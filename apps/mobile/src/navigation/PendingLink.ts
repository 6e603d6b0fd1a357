import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { pathOfLink } from '@/device/localNotification';
import { deviceStore } from '@/state/deviceStore';
import { useSession } from '@/state/session';
import { needsSignIn } from './stages';

const MAX_WAIT_MS = 24 * 60 * 60 * 1000;

// Stored, since the system may close the app while the reader fetches their sign-in code.
const usePendingLink = deviceStore('pendingLink', { path: '', expiresAt: 0 });

function hold(link: string | null): void {
  const path = pathOfLink(link ?? '/');
  if (path.startsWith('/') && path !== '/' && needsSignIn(useSession.getState(), path)) {
    usePendingLink.setState({ path, expiresAt: Date.now() + MAX_WAIT_MS });
  }
}

/** Keeps the latest link that is opened while signed out. Call it once the session is known. */
export async function holdLinksUntilSignIn(): Promise<void> {
  await usePendingLink.loaded;
  Linking.addEventListener('url', ({ url }) => hold(url));
  hold(await Linking.getInitialURL());
}

/** Follows that link, once. */
export function PendingLink(): null {
  const linkTo = useLinkTo();
  const { path, expiresAt } = usePendingLink();
  useEffect(() => {
    if (!path) return;
    usePendingLink.setState({ path: '' });
    if (Date.now() < expiresAt) linkTo(path);
  }, [path, expiresAt, linkTo]);
  return null;
}
