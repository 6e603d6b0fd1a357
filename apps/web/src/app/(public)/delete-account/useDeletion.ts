import type { AppLanguage, ReplyOf } from '@rafta/types';
import { deleteByCode, requestCode } from '@rafta/types/endpoints/account';
import { useState } from 'react';
import { sendFromPage } from '../../sendFromPage';

interface Deletion {
  step: 'email' | 'code';
  busy: boolean;
  /** The code of what last went wrong. */
  failure?: string;
  result?: ReplyOf<typeof deleteByCode>;
  advance: (typed: { email: string; code: string }) => Promise<void>;
  restart: () => void;
}

/** Proves the address with a mailed code, which deletes its account. */
export function useDeletion(language: AppLanguage): Deletion {
  const [state, setState] = useState<Omit<Deletion, 'advance' | 'restart'>>({
    step: 'email',
    busy: false,
  });
  const { step } = state;

  async function advance({ email, code }: { email: string; code: string }): Promise<void> {
    setState({ step, busy: true });
    if (step === 'email') {
      const body = { email, language, purpose: 'deletion' } as const;
      const { failure } = await sendFromPage(requestCode, { body });
      return setState({ step: failure ? step : 'code', busy: false, failure });
    }
    const body = { email, code: code.replace(/\D/g, '') };
    const { reply, failure } = await sendFromPage(deleteByCode, { body });
    setState({ step, busy: false, failure, result: reply });
  }

  return { ...state, advance, restart: () => setState({ step: 'email', busy: false }) };
}
