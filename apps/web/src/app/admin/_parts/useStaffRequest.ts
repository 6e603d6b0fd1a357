import type { Endpoint, RequestOf } from '@rafta/types';
import { STAFF_HEADER, staffSignOut } from '@rafta/types/endpoints/moderation';
import { useState } from 'react';
import { sendFromPage } from '../../sendFromPage';
import type { Strings } from './strings.en';

interface StaffRequest {
  busy: boolean;
  failure?: string;
  /** Tells whether it succeeded. */
  send: <E extends Endpoint>(endpoint: E, request: RequestOf<E>) => Promise<boolean>;
}

/** The code of the failure, if there was one. */
export async function sendAsStaff<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): Promise<string | undefined> {
  const { failure } = await sendFromPage(endpoint, request, { [STAFF_HEADER]: '1' });
  const isSignedOutAlready = Object.is(endpoint, staffSignOut) && failure === 'unauthorized';
  return isSignedOutAlready ? undefined : failure;
}

export function useStaffRequest({ errors }: Strings): StaffRequest {
  const [state, setState] = useState<Omit<StaffRequest, 'send'>>({ busy: false });
  const texts: Partial<Record<string, string>> = errors;
  return {
    ...state,
    async send(endpoint, request) {
      setState({ busy: true });
      const code = await sendAsStaff(endpoint, request);
      setState({ busy: false, failure: code && (texts[code] ?? errors.failed) });
      return !code;
    },
  };
}
