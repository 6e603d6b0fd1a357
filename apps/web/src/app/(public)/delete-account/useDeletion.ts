import type { AppLanguage, Endpoint, ErrorReply, ReplyOf } from '@rafta/types';
import { deleteMe, requestCode, verifyCode } from '@rafta/types/endpoints/account';
import { useRef, useState } from 'react';

interface Deletion {
  step: 'email' | 'code' | 'done';
  busy: boolean;
  /** The code of what last went wrong. */
  failure?: string;
  advance: (typed: { email: string; code: string }) => Promise<void>;
  restart: () => void;
}

async function send<E extends Endpoint>(
  { method, path }: E,
  { body, token }: { body?: object; token?: string },
): Promise<ReplyOf<E>> {
  const headers = token ? { authorization: `Bearer ${token}` } : undefined;
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  const reply: unknown = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new Error((reply as ErrorReply).error.code);
  return reply as ReplyOf<E>;
}

/** Proves the address with a mailed code, then deletes its account through the app's own API. */
export function useDeletion(language: AppLanguage): Deletion {
  const [state, setState] = useState<Omit<Deletion, 'advance' | 'restart'>>({
    step: 'email',
    busy: false,
  });
  // A code works once, so a second try after a lost connection needs the token that it gave.
  const token = useRef<string>(undefined);
  const { step } = state;

  async function advance({ email, code }: { email: string; code: string }): Promise<void> {
    setState({ step, busy: true });
    try {
      if (step === 'email') {
        token.current = undefined;
        await send(requestCode, { body: { email, language } });
        return setState({ step: 'code', busy: false });
      }
      const body = { email, code: code.replace(/\D/g, '') };
      token.current ??= (await send(verifyCode, { body })).token;
      await send(deleteMe, { token: token.current });
      setState({ step: 'done', busy: false });
    } catch (error) {
      setState({ step, busy: false, failure: error instanceof Error ? error.message : 'internal' });
    }
  }

  return { ...state, advance, restart: () => setState({ step: 'email', busy: false }) };
}
