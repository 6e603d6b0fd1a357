import { motion } from '@rafta/tokens';
import { createContext, useContext, useEffect } from 'react';
import { create } from 'zustand';

// iOS presents one modal at a time over a screen or sheet, and silently drops a second. So sheets
// with the same parent take turns: the newest request shows once the one before it has left.

interface SheetRequest {
  id: string;
  parent: string | null;
}

interface SheetQueue {
  waiting: SheetRequest[];
  onScreen: (SheetRequest & { slot: number })[];
}

export const ParentSheetContext = createContext<string | null>(null);

const useQueue = create<SheetQueue>(() => ({ waiting: [], onScreen: [] }));
let lastSlot = 0;

function isNewest(waiting: SheetRequest[], id: string): boolean {
  const request = waiting.find((each) => each.id === id);
  if (!request || waiting.filter((each) => each.parent === request.parent).at(-1) !== request)
    return false;
  return request.parent === null || isNewest(waiting, request.parent);
}

function update(change: (queue: SheetQueue) => Partial<SheetQueue>): void {
  useQueue.setState((queue) => {
    const { waiting, onScreen } = { ...queue, ...change(queue) };
    const admitted = waiting
      .filter(
        ({ id, parent }) =>
          isNewest(waiting, id) && !onScreen.some((each) => each.parent === parent),
      )
      .map((request) => ({ ...request, slot: ++lastSlot }));
    return { waiting, onScreen: [...onScreen, ...admitted] };
  });
}

/** Gives the system a moment to take the modal down, then lets the next sheet in. */
export function releaseSlot(id: string, onReleased?: () => void): void {
  if (!useQueue.getState().onScreen.some((each) => each.id === id)) return;
  setTimeout(() => {
    update(({ onScreen }) => ({ onScreen: onScreen.filter((each) => each.id !== id) }));
    onReleased?.();
  }, motion.handover);
}

/** `slot` is set while the sheet may be on screen, and `isOpen` until it should slide away. */
export function useSheetSlot(id: string, wanted: boolean): { slot?: number; isOpen: boolean } {
  const parent = useContext(ParentSheetContext);
  useEffect(() => {
    if (!wanted) return;
    update(({ waiting }) => ({ waiting: [...waiting, { id, parent }] }));
    return () => update(({ waiting }) => ({ waiting: waiting.filter((each) => each.id !== id) }));
  }, [id, parent, wanted]);
  useEffect(() => () => releaseSlot(id), [id]);

  const slot = useQueue(({ onScreen }) => onScreen.find((each) => each.id === id)?.slot);
  const isOpen = useQueue(
    ({ waiting, onScreen }) => isNewest(waiting, id) || onScreen.some((each) => each.parent === id),
  );
  return { slot, isOpen };
}
