import type { Endpoint, ReplyOf, RequestOf } from '@rafta/types';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from './client';

type PagedEndpoint = Endpoint & { query: z.ZodObject; reply: z.ZodType<{ next: string | null }> };

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** A list that arrives a page at a time. The last one stays in view while a new query loads. */
export function usePagedEndpoint<E extends PagedEndpoint>(
  endpoint: E,
  query: z.input<E['query']>,
): Pages<ReplyOf<E>> {
  return useInfiniteQuery({
    queryKey: [endpoint.path, 'pages', query],
    queryFn: ({ signal, pageParam: cursor }) =>
      call(endpoint, { query: { ...query, cursor } } as RequestOf<E>, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as { next: string | null }).next,
    placeholderData: keepPreviousData,
  });
}
