'use client';

import * as Dialog from '@radix-ui/react-dialog';
import { PEOPLE_LIMITS } from '@rafta/types';
import { decide, type Decision } from '@rafta/types/endpoints/moderation';
import { useRouter } from 'next/navigation';
import { useState, type FormEvent, type ReactNode } from 'react';
import { BUTTONS, Failure, INPUT, LABEL } from './ui';
import { useStaffRequest } from './useStaffRequest';
import type { Strings } from './strings.en';

interface Props {
  decision: Decision;
  /** What it is about, for the question's title. */
  subject: string;
  strings: Strings;
}

/** Says what a decision does, and takes a note, before making it. */
export function DecisionButton({ decision, subject, strings }: Props): ReactNode {
  const router = useRouter();
  const { busy, failure, send } = useStaffRequest(strings);
  const [open, setOpen] = useState(false);
  const [note, setNote] = useState('');
  const label = strings.actions[decision.action];
  const isSevere = decision.action === 'suspend' || decision.action === 'hide';

  async function submit(event: FormEvent): Promise<void> {
    event.preventDefault();
    if (!(await send(decide, { body: { decision, note } }))) return;
    setOpen(false);
    setNote('');
    router.refresh();
  }

  return (
    <Dialog.Root open={open} onOpenChange={setOpen}>
      <Dialog.Trigger className={`${BUTTONS.muted} ${isSevere ? 'text-danger-text' : ''}`}>
        {label}
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 grid place-items-center overflow-y-auto bg-scrim p-5">
          <Dialog.Content className="w-full max-w-md rounded-lg border border-border bg-card p-6">
            <form onSubmit={submit} className="flex flex-col gap-4">
              <Dialog.Title className="type-title wrap-anywhere">
                {label}: <bdi>{subject}</bdi>
              </Dialog.Title>
              <Dialog.Description className="text-text-muted">
                {strings.effects[decision.action]}
              </Dialog.Description>
              <label className={LABEL}>
                {strings.note}
                <textarea
                  rows={3}
                  maxLength={PEOPLE_LIMITS.reportText}
                  value={note}
                  onChange={(event) => setNote(event.target.value)}
                  className={INPUT}
                />
              </label>
              <Failure text={failure} />
              <div className="flex justify-end gap-2">
                <Dialog.Close className={BUTTONS.muted}>{strings.cancel}</Dialog.Close>
                <button disabled={busy} className={isSevere ? BUTTONS.danger : BUTTONS.solid}>
                  {label}
                </button>
              </div>
            </form>
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
