import type { LibrarianAnswer } from '@rafta/types/endpoints/librarian';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient } from '@/api/queries';
import { haptics } from '@/device/haptics';
import { sendPayload, type Payload, type PayloadOf } from './payload';
import { refreshLibrarian } from './useLibrarian';

export interface Exchange<Kind extends Payload['kind']> {
  sent: PayloadOf<Kind>;
  reply: LibrarianAnswer;
}

export interface LibrarianCall<Kind extends Payload['kind']> {
  kind: Kind;
  waiting: boolean;
  failure: unknown;
  exchange: Exchange<Kind> | null;
  /** Only the consent sheet calls this. */
  send: (consented: PayloadOf<Kind>) => Promise<void>;
  cancel: () => void;
  reset: () => void;
}

/**
 * One kind of call to the librarian. An answer has cost a use, so the last on each subject is kept
 * until the app closes or the reader signs out. Leaving the screen before it comes cancels it.
 */
export function useLibrarianCall<Kind extends Payload['kind']>(
  kind: Kind,
  subject?: string,
): LibrarianCall<Kind> {
  const queryKey = ['exchange', kind, subject];
  const { data: exchange = null } = useQuery<Exchange<Kind> | null>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const [running, setRunning] = useState<AbortController | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  useEffect(() => () => running?.abort(), [running]);

  async function send(sent: PayloadOf<Kind>): Promise<void> {
    const attempt = new AbortController();
    setFailure(null);
    setRunning(attempt);
    try {
      queryClient.setQueryData(queryKey, { sent, reply: await sendPayload(sent, attempt.signal) });
      haptics.success();
    } catch (error) {
      if (!attempt.signal.aborted) setFailure(error);
    }
    setRunning((latest) => (latest === attempt ? null : latest));
    // Just after a cancel, the server may not have given the use back yet.
    if (!attempt.signal.aborted) await refreshLibrarian();
  }

  return {
    kind,
    waiting: running !== null,
    failure,
    exchange,
    send,
    cancel: () => setRunning(null),
    reset: () => void queryClient.setQueryData(queryKey, null),
  };
}
