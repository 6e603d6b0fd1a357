import { useEffect } from 'react';
import { withAbortSignal } from '@/lib/abort';
import { useIsLocked } from '@/state/plan';
import { useLoaded } from '@/state/records';
import { useMyId } from '@/state/session';
import { sendCovers } from '@/entities/cover/sendCovers';
import { forgetWaitingCovers, loadWaitingCovers } from '@/entities/cover/waitingCovers';
import { fillLaterDetails } from './laterDetails';
import { lookUpScans } from './scan/lookUpScans';
import { receiveWishes } from './wishes/receiveWishes';

/** Finishes the scans, details, covers and shares that wait for the server. */
export function CatalogueWork(): null {
  const userId = useMyId();
  const isLocked = useIsLocked();
  const isLoaded = useLoaded();

  useEffect(() => {
    if (userId) void loadWaitingCovers(userId);
    return forgetWaitingCovers;
  }, [userId]);

  useEffect(() => {
    if (!userId) return;
    return withAbortSignal((signal) => lookUpScans(signal, isLocked));
  }, [userId, isLocked]);

  useEffect(() => {
    // A record that has yet to load would be taken for deleted.
    if (!userId || !isLoaded) return;
    return withAbortSignal((signal) => {
      sendCovers(signal, userId, isLocked);
      fillLaterDetails(signal, userId, isLocked);
    });
  }, [userId, isLoaded, isLocked]);

  useEffect(() => {
    if (!userId || !isLoaded) return;
    return withAbortSignal((signal) => receiveWishes(signal, userId));
  }, [userId, isLoaded]);
  return null;
}
