'use client';

import type { AppLanguage } from '@rafta/types';
import { useState, type ComponentProps, type FormEvent, type ReactElement } from 'react';
import { DELETION } from './texts';
import { useDeletion } from './useDeletion';

const CARD = 'flex flex-col gap-4 rounded-lg border p-4';
const BUTTON =
  'type-button min-h-12 cursor-pointer rounded-md px-4 active:opacity-65 disabled:opacity-45';

type EntryProps = ComponentProps<'input'> & { name: string; label: string; hint: string };

function Entry({ label, hint, name, ...input }: EntryProps): ReactElement {
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={name} className="type-smallStrong text-text-muted">
        {label}
      </label>
      <input
        required
        id={name}
        name={name}
        aria-describedby="hint"
        className="type-input min-h-12 rounded-md border border-outline bg-background px-3.5 outline-accent-text"
        {...input}
      />
      <p id="hint" className="type-small wrap-anywhere text-text-muted">
        {hint}
      </p>
    </div>
  );
}

export function DeletionForm({ language }: { language: AppLanguage }): ReactElement {
  const words = DELETION[language];
  const { step, busy, failure, result, advance, restart } = useDeletion(language);
  const [email, setEmail] = useState('');

  function submit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const typed = { email, code: '', ...Object.fromEntries(new FormData(event.currentTarget)) };
    setEmail(typed.email);
    void advance(typed);
  }

  if (result) {
    return (
      <p role="status" className={`${CARD} border-success-line bg-success-tint`}>
        {result.hadAccount ? words.done : words.noAccount}{' '}
        {result.stillListedAtApple && words.stillAtApple}
      </p>
    );
  }
  const alert = failure && (
    <p role="alert" className="type-small text-danger-text">
      {words.failures[failure] ?? words.failure}
    </p>
  );
  return (
    <form key={step} method="post" onSubmit={submit} className={`${CARD} border-border bg-card`}>
      {step === 'email' ? (
        <>
          <Entry
            name="email"
            type="email"
            autoComplete="email"
            defaultValue={email}
            label={words.email}
            hint={words.emailHint}
          />
          {alert}
          <button disabled={busy} className={`${BUTTON} bg-accent text-on-accent`}>
            {words.send}
          </button>
        </>
      ) : (
        <>
          <Entry
            name="code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            label={words.code}
            hint={`${words.codeHint} ${email}`}
          />
          {alert}
          <label className="flex min-h-11 items-center gap-3">
            <input type="checkbox" required className="size-5 shrink-0 accent-danger" />
            {words.understood}
          </label>
          <button disabled={busy} className={`${BUTTON} bg-danger text-on-danger`}>
            {words.confirm}
          </button>
          <button type="button" disabled={busy} onClick={restart} className={BUTTON}>
            {words.back}
          </button>
        </>
      )}
    </form>
  );
}
