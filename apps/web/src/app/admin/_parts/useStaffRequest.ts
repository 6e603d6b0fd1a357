import type { Endpoint, ErrorReply, RequestOf } from '@rafta/types';
import { STAFF_HEADER } from '@rafta/types/endpoints/moderation';
import { useState } from 'react';
import type { Strings } from './strings.en';

interface StaffRequest {
  busy: boolean;
  failure?: string;
  /** Tells whether it succeeded. */
  send: <E extends Endpoint>(endpoint: E, request: RequestOf<E>) => Promise<boolean>;
}

async function refusalOf({ path, method }: Endpoint, body: unknown): Promise<string | undefined> {
  const headers = { [STAFF_HEADER]: '1', 'content-type': 'application/json' };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  return response.ok ? undefined : ((await response.json()) as ErrorReply).error.code;
}

export function useStaffRequest({ errors }: Strings): StaffRequest {
  const [state, setState] = useState<Omit<StaffRequest, 'send'>>({ busy: false });
  const texts: Partial<Record<string, string>> = errors;
  return {
    ...state,
    async send(endpoint, request) {
      setState({ busy: true });
      const { body } = request as { body?: unknown };
      const code = await refusalOf(endpoint, body).catch(() => 'failed');
      setState({ busy: false, failure: code && (texts[code] ?? errors.failed) });
      return !code;
    },
  };
}
