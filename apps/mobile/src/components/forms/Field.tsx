import type { ReactElement } from 'react';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export interface FieldProps extends FieldFrameProps, Omit<InputBoxProps, 'invalid'> {}

export function Field({ label, error, hint, limit, style, ...input }: FieldProps): ReactElement {
  return (
    <FieldFrame {...{ label, error, hint, limit, style }} length={input.value?.length}>
      {(noteId) => (
        <InputBox
          aria-label={label}
          aria-describedby={noteId}
          invalid={Boolean(error)}
          {...input}
        />
      )}
    </FieldFrame>
  );
}
