import { useState, type ComponentProps, type ReactElement } from 'react';
import { useFormat } from '@/i18n/useFormat';
import { Notice } from '../feedback/Notice';
import { PromptSheet } from './PromptSheet';

export interface ServerPromptProps extends Omit<ComponentProps<typeof PromptSheet>, 'onSubmit'> {
  onSubmit: (text: string, onError: (error: unknown) => void) => Promise<void>;
}

/** A prompt whose text the server may refuse, which it then says under the field. */
export function ServerPrompt({ onSubmit, children, ...prompt }: ServerPromptProps): ReactElement {
  const { errorMessage } = useFormat();
  const [refusal, setRefusal] = useState<unknown>();
  if (refusal && !prompt.visible) setRefusal(undefined);
  return (
    <PromptSheet {...prompt} onSubmit={(text) => onSubmit(text, setRefusal)}>
      {refusal ? <Notice tone="danger" message={errorMessage(refusal)} /> : null}
      {children}
    </PromptSheet>
  );
}
