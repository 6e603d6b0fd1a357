'use client';

import type { AppLanguage } from '@rafta/types';
import { requestCode } from '@rafta/types/endpoints/account';
import { staffSignIn } from '@rafta/types/endpoints/moderation';
import { useState, type ReactNode } from 'react';
import { useFormStatus } from 'react-dom';
import { BUTTONS, Failure, INPUT, LABEL } from '../_parts/ui';
import { useStaffRequest } from '../_parts/useStaffRequest';
import type { Strings } from '../_parts/strings.en';

const FIELDS = {
  email: { type: 'email', autoComplete: 'email' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const;

function Submit({ label }: { label: string }): ReactNode {
  return (
    <button disabled={useFormStatus().pending} className={BUTTONS.solid}>
      {label}
    </button>
  );
}

export function SignInForm({
  language,
  strings,
}: {
  language: AppLanguage;
  strings: Strings;
}): ReactNode {
  const { failure, send } = useStaffRequest(strings);
  const [step, setStep] = useState<keyof typeof FIELDS>('email');
  const [typed, setTyped] = useState({ email: '', code: '' });
  const { signIn } = strings;

  async function advance(form: FormData): Promise<void> {
    const filled = { ...typed, [step]: String(form.get(step)) };
    const { email, code } = filled;
    setTyped(filled);
    if (step === 'email') {
      if (await send(requestCode, { body: { email, language } })) setStep('code');
    } else if (await send(staffSignIn, { body: { email, code: code.replace(/\s/g, '') } })) {
      location.replace('/admin');
    }
  }

  return (
    <form
      action={advance}
      className="flex flex-col gap-4 rounded-lg border border-border bg-card p-5"
    >
      <p className="wrap-anywhere text-text-muted">
        {step === 'email' ? signIn.lead : `${signIn.sent} ${typed.email}`}
      </p>
      <label className={LABEL}>
        {signIn[step]}
        <input
          key={step}
          required
          autoFocus
          name={step}
          defaultValue={typed[step]}
          className={INPUT}
          {...FIELDS[step]}
        />
      </label>
      <Failure text={failure} />
      <Submit label={step === 'email' ? signIn.send : signIn.submit} />
      {step === 'code' && (
        <a href="/admin/sign-in" className={BUTTONS.muted}>
          {signIn.restart}
        </a>
      )}
    </form>
  );
}
