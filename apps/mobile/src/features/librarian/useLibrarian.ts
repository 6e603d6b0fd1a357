import type { ReplyOf } from '@rafta/types';
import { getLibrarian } from '@rafta/types/endpoints/librarian';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiError } from '@/api/client';
import { queryClient, useEndpoint } from '@/api/queries';
import { useScreenFocused } from '@/components/layout/useScreenFocused';
import { onServerChange } from '@/state/serverChanges';

export type LibrarianStatus = ReplyOf<typeof getLibrarian>;

const RESET_CHECK_MS = 60_000;

/** The uses that remain and who would receive a request, asked again on each return to a screen. */
export function useLibrarian(): UseQueryResult<LibrarianStatus, ApiError> {
  useEffect(() => onServerChange('account', refreshLibrarian), []);
  return useEndpoint(
    getLibrarian,
    {},
    {
      subscribed: useScreenFocused(),
      staleTime: 0,
      refetchInterval: ({ state }) => state.data?.remaining === 0 && RESET_CHECK_MS,
    },
  );
}

export const refreshLibrarian = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [getLibrarian.path] });
