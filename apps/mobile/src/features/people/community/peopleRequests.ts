import type { Endpoint, ReplyOf, RequestOf } from '@rafta/types';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { call } from '@/api/client';
import { queryClient } from '@/api/queries';
import { errorCode } from '@/i18n/errors';
import { showError } from '@/state/showError';
import { syncSoon } from '@/state/syncStatus';

const ABOUT_OTHERS = /^\/api\/(community|circles|borrowed|notices)/;

const aboutOthers = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
  ABOUT_OTHERS.test(String(queryKey[0]));

/** A block or a departure reaches every list of readers, so they are all fetched again together. */
export const refreshPeople = (): Promise<void> =>
  queryClient.invalidateQueries({ predicate: aboutOthers });

/** For a screen that stays mounted while others' doings change what it shows. */
export function useRefreshOnFocus(): void {
  useFocusEffect(
    useCallback(() => {
      const shown = { predicate: aboutOthers, type: 'active', stale: true } as const;
      void queryClient.refetchQueries(shown, { cancelRefetch: false });
    }, []),
  );
}

interface Outcomes<E extends Endpoint> {
  onDone?: (reply: ReplyOf<E>) => void;
  /** A toast unless given. */
  onError?: (error: unknown) => void;
}

/** Sends a change that concerns other readers, and resolves once the lists show it. Never fails. */
export async function perform<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { onDone, onError = showError }: Outcomes<E> = {},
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
