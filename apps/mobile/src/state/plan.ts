import {
  entitlementAt,
  isLockedBook,
  lapseOf,
  roomForBooks,
  trialDaysLeft,
  type Entitlement,
} from '@rafta/logic/plans';
import type { Library } from '@rafta/logic/sync';
import { LIMITS } from '@rafta/types';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { onForeground } from '@/device/foreground';
import { currentLibrary, onRowUpdates, useLibraryValue } from './records';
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
let lastLocks = { facts: [] as readonly unknown[], isLocked: NOTHING_LOCKED };

let handovers = 0;
// Subscribed first, so the count has risen before any screen reads it.
onRowUpdates((updates) => {
  for (const { entity, before, after } of updates) {
    if (entity === 'book' && before && after && before.ownerId !== after.ownerId) handovers += 1;
  }
});

/** Gives the same function for as long as its answers stay the same. */
function locksIn(library: Library, isFree: boolean): IsLocked {
  const now = Date.now();
  const lapsed = library.rows('housemate').filter((housemate) => lapseOf(housemate, now) !== null);
  if (!isFree && lapsed.length === 0) return NOTHING_LOCKED;
  const open = isFree ? library.firstBooks(LIMITS.freeBooks) : [];
  const facts = [library, isFree, handovers, ...lapsed, ...open];
  if (!shallow(facts, lastLocks.facts)) {
    const isLocked: IsLocked = (id) =>
      isLockedBook(library, library.row('book', id) ?? { id, ownerId: null }, { isFree, now });
    lastLocks = { facts, isLocked };
  }
  return lastLocks.isLocked;
}

export const currentLocks = (): IsLocked =>
  locksIn(currentLibrary(), currentEntitlement().plan === 'free');

/** A book is open or locked by its owner's plan. */
export function useIsLocked(): IsLocked {
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  return useLibraryValue((library) => locksIn(library, isFree));
}

/** Housemates' books count toward their own plans. */
export const useOwnBookCount = (): number => useLibraryValue((library) => library.ownBookCount());

/** How many more books may be added. */
export const useBookRoom = (): number => roomForBooks(useEntitlement().plan, useOwnBookCount());
