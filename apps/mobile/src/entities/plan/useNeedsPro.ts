import { hasRoomFor } from '@rafta/logic/household';
import type { Library } from '@rafta/logic/sync';
import { useBookRoom, useEntitlement } from '@/state/plan';
import { useLibraryValue } from '@/state/records';

/** Whether the next book would be one more than the free plan holds. */
export function useNeedsPro(): boolean {
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  return useBookRoom() === 0 && isFree;
}

const someHousemateHasRoom = (library: Library): boolean =>
  library.rows('housemate').some((housemate) => hasRoomFor(housemate, 1, Date.now()));

/** Whether a book can be added in the reader's name, or else in a housemate's. */
export function useCanAddBook(): boolean {
  const needsPro = useNeedsPro();
  return useLibraryValue(someHousemateHasRoom) || !needsPro;
}
