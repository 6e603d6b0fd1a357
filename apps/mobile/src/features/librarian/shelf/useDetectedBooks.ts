import { sureEdition } from '@rafta/logic/librarian';
import type { Book } from '@rafta/types';
import { MAX_QUERY_LENGTH, searchCatalogue, type Edition } from '@rafta/types/endpoints/catalogue';
import type { SightedBook } from '@rafta/types/endpoints/librarian';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { limitAsync } from 'es-toolkit';
import { call } from '@/api/client';
import { useOwnedCopies } from '../useOwnedCopies';
import type { Review } from './useReview';

const MAX_CONCURRENT_SEARCHES = 3;

const lookUp = limitAsync(
  async (spine: SightedBook, signal: AbortSignal): Promise<Edition | null> => {
    const q = `${spine.title} ${spine.authors[0]}`.slice(0, MAX_QUERY_LENGTH);
    const { results } = await call(searchCatalogue, { query: { q } }, { signal });
    return sureEdition(spine, results) ?? null;
  },
  MAX_CONCURRENT_SEARCHES,
);

/** Looks the wanted books up, a few at a time. One that is not found is added as it was read. */
const useMatchedEditions = (
  spines: readonly SightedBook[],
  isWanted: (at: number) => boolean,
): UseQueryResult<Edition | null>[] =>
  useQueries({
    queries: spines.map((spine, at) => ({
      queryKey: ['edition', at, spine],
      queryFn: ({ signal }: { signal: AbortSignal }) => lookUp(spine, signal),
      enabled: isWanted(at) && spine.authors.length > 0,
      staleTime: Infinity,
    })),
  });

export interface DetectedBook {
  spine: SightedBook;
  ticked: boolean;
  owned: Book | undefined;
  /** The catalogue's match, unless the reader said that theirs is another. */
  edition: Edition | undefined;
  isEditionDeclined: boolean;
  matching: boolean;
  toggle: () => void;
  toggleEdition: () => void;
  correct: (spine: SightedBook) => void;
}

/** The checklist of a photo's books. A book that the reader owns starts without its tick. */
export function useDetectedBooks(
  { spines, ticks, declinedEditions }: Review,
  update: (change: Partial<Review>) => void,
): DetectedBook[] | null {
  const owned = useOwnedCopies(spines);
  const isTicked = (at: number): boolean => ticks[at] ?? (owned !== null && !owned[at]);
  const editions = useMatchedEditions(spines, isTicked);
  if (!owned) return null;
  return spines.map((spine, at) => {
    const match = editions[at]?.data ?? undefined;
    const isEditionDeclined = Boolean(match && declinedEditions[at]);
    return {
      spine,
      ticked: isTicked(at),
      owned: owned[at],
      edition: isEditionDeclined ? undefined : match,
      isEditionDeclined,
      matching: editions[at]?.isLoading ?? false,
      toggle: () => update({ ticks: { ...ticks, [at]: !isTicked(at) } }),
      toggleEdition: () =>
        update({ declinedEditions: { ...declinedEditions, [at]: !isEditionDeclined } }),
      correct: (corrected) =>
        update({ spines: spines.map((other, nth) => (nth === at ? corrected : other)) }),
    };
  });
}
