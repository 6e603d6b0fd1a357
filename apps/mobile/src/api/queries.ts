import type { Endpoint, ReplyOf, RequestOf } from '@rafta/types';
import {
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call, type ApiError, type CallOptions } from './client';

// Offline, a request fails at once and says so: it is never held back to be sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
    mutations: { networkMode: 'always' },
  },
});

/** Fetches again whatever is shown from these endpoints. */
async function refreshEndpoints(endpoints: readonly Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}

export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: Omit<UseQueryOptions<ReplyOf<E>, ApiError>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ReplyOf<E>, ApiError> {
  return useQuery({
    queryKey: [endpoint.path, request],
    queryFn: ({ signal }) => call(endpoint, request, { signal }),
    ...options,
  });
}

interface MutationOptions<E extends Endpoint>
  extends
    Pick<UseMutationOptions<ReplyOf<E>, ApiError, RequestOf<E>>, 'onSuccess' | 'onError'>,
    Pick<CallOptions, 'timeoutMs'> {
  /** The endpoints whose replies this one makes stale. */
  refreshes?: readonly Endpoint[];
}

export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], timeoutMs, ...callbacks }: MutationOptions<E> = {},
): UseMutationResult<ReplyOf<E>, ApiError, RequestOf<E>> {
  return useMutation({
    mutationFn: (request) => call(endpoint, request, { timeoutMs }),
    onSettled: (_, error) => (error?.code === 'offline' ? undefined : refreshEndpoints(refreshes)),
    ...callbacks,
  });
}
