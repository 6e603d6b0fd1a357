import { useEffect } from 'react';
import { useIsLocked } from '../../state/plan';
import { useLoaded } from '../../state/records';
import { useSession } from '../../state/session';
import { sendCovers } from '../covers/sendCovers';
import { forgetWaitingCovers, loadWaitingCovers } from '../covers/waitingCovers';
import { lookUpScans } from '../scan/lookUpScans';
import { receiveWishes } from '../wishes/receiveWishes';

function whileMounted(start: (signal: AbortSignal) => void): () => void {
  const stopping = new AbortController();
  start(stopping.signal);
  return () => stopping.abort();
}

/** Finishes the scans, covers and shares that wait for the server. */
export function CatalogueWork(): null {
  const userId = useSession(({ user }) => user?.id);
  const isLocked = useIsLocked();
  const wishesLoaded = useLoaded('wishItem');

  useEffect(() => {
    if (userId) void loadWaitingCovers(userId);
    return forgetWaitingCovers;
  }, [userId]);

  useEffect(() => {
    if (!userId) return;
    return whileMounted((signal) => {
      lookUpScans(signal, isLocked);
      sendCovers(signal, userId, isLocked);
    });
  }, [userId, isLocked]);

  useEffect(() => {
    if (!userId || !wishesLoaded) return;
    return whileMounted((signal) => receiveWishes(signal, userId));
  }, [userId, wishesLoaded]);
  return null;
}
