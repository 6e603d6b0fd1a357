import { entitlementAt, roomForBooks, trialDaysLeft, type Entitlement } from '@rafta/logic/plans';
import type { Library } from '@rafta/logic/sync';
import { LIMITS } from '@rafta/types';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { onForeground } from '@/device/foreground';
import { currentLibrary, useCount, useLibraryValue } from './records';
import { useSession } from './session';

const RECHECK_MS = 30_000;

type PlanStatus = Entitlement & { trialDaysLeft: number };
type IsLocked = (bookId: string) => boolean;

/** The plan in force, kept up to date as time passes. */
export const useEntitlement = create<PlanStatus>(() => ({
  plan: 'free',
  endsAt: 0,
  trialDaysLeft: 0,
}));

export function currentEntitlement(): PlanStatus {
  const { user } = useSession.getState();
  if (user) {
    const now = Date.now();
    const entitlement = entitlementAt(user, now);
    const status = { ...entitlement, trialDaysLeft: trialDaysLeft(entitlement, now) };
    if (!shallow(status, useEntitlement.getState())) useEntitlement.setState(status);
  }
  return useEntitlement.getState();
}

/** Keeps `useEntitlement` current. Returns a function that stops it. */
export function watchEntitlement(): () => void {
  currentEntitlement();
  const timer = setInterval(currentEntitlement, RECHECK_MS);
  const stops = [useSession.subscribe(currentEntitlement), onForeground(currentEntitlement)];
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}

const NOTHING_LOCKED: IsLocked = () => false;
let lastLocks = { open: [] as readonly string[], isLocked: NOTHING_LOCKED };

function locksIn(library: Library): IsLocked {
  const open = library.firstBooks(LIMITS.freeBooks);
  if (!shallow(open, lastLocks.open)) {
    lastLocks = { open, isLocked: (bookId) => !open.includes(bookId) };
  }
  return lastLocks.isLocked;
}

export const currentLocks = (): IsLocked =>
  currentEntitlement().plan === 'free' ? locksIn(currentLibrary()) : NOTHING_LOCKED;

export function useIsLocked(): IsLocked {
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  return useLibraryValue((library) => (isFree ? locksIn(library) : NOTHING_LOCKED));
}

/** How many more books may be added. */
export const useBookRoom = (): number => roomForBooks(useEntitlement().plan, useCount('book'));
