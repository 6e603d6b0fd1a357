import type { Book } from '@rafta/types';
import type { Edition } from '@rafta/types/endpoints/catalogue';
import type { SightedBook } from '@rafta/types/endpoints/librarian';
import { useState } from 'react';
import { useOwnedCopies } from '../useOwnedCopies';
import { useSureEditions } from './useSureEditions';

export interface Sighting {
  spine: SightedBook;
  ticked: boolean;
  owned: Book | undefined;
  edition: Edition | undefined;
  matching: boolean;
  toggle: () => void;
  correct: (spine: SightedBook) => void;
}

/** The checklist of a photo's books. A book that the reader owns starts without its tick. */
export function useSightings(seen: SightedBook[]): Sighting[] | null {
  const [spines, setSpines] = useState(seen);
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const owned = useOwnedCopies(spines);
  const isTicked = (at: number): boolean => ticks[at] ?? (owned !== null && !owned[at]);
  const editions = useSureEditions(spines, isTicked);
  if (!owned) return null;
  return spines.map((spine, at) => ({
    spine,
    ticked: isTicked(at),
    owned: owned[at],
    edition: editions[at]?.data ?? undefined,
    matching: editions[at]?.isLoading ?? false,
    toggle: () => setTicks({ ...ticks, [at]: !isTicked(at) }),
    correct: (corrected) => setSpines(spines.map((other, nth) => (nth === at ? corrected : other))),
  }));
}
