import type { ReactNode } from 'react';

export function Failure({ text }: { text: string | undefined }): ReactNode {
  return (
    text && (
      <p role="alert" className="type-small text-danger-text">
        {text}
      </p>
    )
  );
}
