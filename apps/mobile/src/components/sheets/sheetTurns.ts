import { motion } from '@rafta/tokens';
import { createContext, useContext, useEffect } from 'react';
import { create } from 'zustand';

// iOS presents one modal at a time over a screen or sheet, and silently drops a second. So sheets
// with the same parent take turns: the newest request shows once the one before it has left.

interface Claim {
  id: string;
  parent: string | null;
}

interface Turns {
  waiting: Claim[];
  onScreen: (Claim & { turn: number })[];
}

export const ParentSheet = createContext<string | null>(null);

const useTurns = create<Turns>(() => ({ waiting: [], onScreen: [] }));
let turnsGiven = 0;

function isNewest(waiting: Claim[], id: string): boolean {
  const claim = waiting.find((each) => each.id === id);
  if (!claim || waiting.filter((each) => each.parent === claim.parent).at(-1) !== claim)
    return false;
  return claim.parent === null || isNewest(waiting, claim.parent);
}

function update(change: (turns: Turns) => Partial<Turns>): void {
  useTurns.setState((turns) => {
    const { waiting, onScreen } = { ...turns, ...change(turns) };
    const arriving = waiting
      .filter(
        ({ id, parent }) =>
          isNewest(waiting, id) && !onScreen.some((each) => each.parent === parent),
      )
      .map((claim) => ({ ...claim, turn: ++turnsGiven }));
    return { waiting, onScreen: [...onScreen, ...arriving] };
  });
}

/** Gives the system a moment to take the modal down, then lets the next sheet in. */
export function endTurn(id: string, afterwards?: () => void): void {
  if (!useTurns.getState().onScreen.some((each) => each.id === id)) return;
  setTimeout(() => {
    update(({ onScreen }) => ({ onScreen: onScreen.filter((each) => each.id !== id) }));
    afterwards?.();
  }, motion.handover);
}

/** `turn` is set while the sheet may be on screen, and `staying` until it should slide away. */
export function useSheetTurn(id: string, wanted: boolean): { turn?: number; staying: boolean } {
  const parent = useContext(ParentSheet);
  useEffect(() => {
    if (!wanted) return;
    update(({ waiting }) => ({ waiting: [...waiting, { id, parent }] }));
    return () => update(({ waiting }) => ({ waiting: waiting.filter((each) => each.id !== id) }));
  }, [id, parent, wanted]);
  useEffect(() => () => endTurn(id), [id]);

  const turn = useTurns(({ onScreen }) => onScreen.find((each) => each.id === id)?.turn);
  const staying = useTurns(
    ({ waiting, onScreen }) => isNewest(waiting, id) || onScreen.some((each) => each.parent === id),
  );
  return { turn, staying };
}
