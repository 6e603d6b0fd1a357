import { useState, type ComponentProps, type ReactElement } from 'react';
import { Notice } from '../feedback/Notice';
import { PromptSheet } from './PromptSheet';
import { errorMessage } from '@/i18n/errors';

export interface ServerPromptProps extends Omit<ComponentProps<typeof PromptSheet>, 'onSubmit'> {
  onSubmit: (text: string, onError: (error: unknown) => void) => Promise<void>;
}

/** A prompt whose text the server may refuse, which it then says under the field. */
export function ServerPrompt({ onSubmit, ...prompt }: ServerPromptProps): ReactElement {
  const [refusal, setRefusal] = useState<unknown>();
  if (refusal && !prompt.visible) setRefusal(undefined);
  return (
    <PromptSheet {...prompt} onSubmit={(text) => onSubmit(text, setRefusal)}>
      {refusal ? <Notice tone="danger" message={errorMessage(refusal)} /> : null}
    </PromptSheet>
  );
}
