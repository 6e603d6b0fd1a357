import type { Endpoint, ReplyOf, RequestOf } from '@rafta/types';
import { useFocusEffect } from '@react-navigation/native';
import { call } from '@/api/client';
import { queryClient } from '@/api/queries';
import { errorCode } from '@/i18n/errors';
import { showError } from '@/state/showError';
import { syncSoon } from '@/state/syncStatus';

const PEOPLE_PATHS = /^\/api\/(community|circles|borrowed|notices|household$)/;

const isPeopleQuery = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
  PEOPLE_PATHS.test(String(queryKey[0]));

/** Blocking or leaving affects every list of readers, so all are refetched together. */
export const refreshPeople = (): Promise<void> =>
  queryClient.invalidateQueries({ predicate: isPeopleQuery });

/** For a screen that stays mounted while other readers change what it shows. */
export function useRefreshOnFocus(): void {
  useFocusEffect(() => {
    const shown = { predicate: isPeopleQuery, type: 'active', stale: true } as const;
    void queryClient.refetchQueries(shown, { cancelRefetch: false });
  });
}

interface Callbacks<E extends Endpoint> {
  onDone?: (reply: ReplyOf<E>) => void;
  /** A toast unless given. */
  onError?: (error: unknown) => void;
}

/** Sends a change that concerns other readers. Resolves once the lists show it; never rejects. */
export async function mutatePeople<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { onDone, onError = showError }: Callbacks<E> = {},
): Promise<void> {
  try {
    const reply = await call(endpoint, request);
    onDone?.(reply);
    // The server may have unlinked loans of this reader's.
    syncSoon();
  } catch (error) {
    onError(error);
    if (errorCode(error) === 'offline') return;
  }
  await refreshPeople();
}
