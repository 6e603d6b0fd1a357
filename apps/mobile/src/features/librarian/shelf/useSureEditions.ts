import { sureEdition } from '@rafta/logic/librarian';
import { MAX_QUERY_LENGTH, searchCatalogue, type Edition } from '@rafta/types/endpoints/catalogue';
import type { SightedBook } from '@rafta/types/endpoints/librarian';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { limitAsync } from 'es-toolkit';
import { call } from '@/api/client';

const SEARCHES_AT_ONCE = 3;

const lookUp = limitAsync(
  async (spine: SightedBook, signal: AbortSignal): Promise<Edition | null> => {
    const q = `${spine.title} ${spine.authors[0]}`.slice(0, MAX_QUERY_LENGTH);
    const { results } = await call(searchCatalogue, { query: { q } }, { signal });
    return sureEdition(spine, results) ?? null;
  },
  SEARCHES_AT_ONCE,
);

/** Looks the wanted books up, a few at a time. One that is not found is added as it was read. */
export const useSureEditions = (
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
