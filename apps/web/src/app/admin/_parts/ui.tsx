import type { ReactNode } from 'react';

const BUTTON =
  'type-smallStrong inline-flex min-h-11 cursor-pointer items-center justify-center gap-2 rounded-md border px-4 whitespace-nowrap outline-accent-text hover:opacity-85 disabled:opacity-45';

export const BUTTONS = {
  solid: `${BUTTON} border-accent bg-accent text-on-accent`,
  danger: `${BUTTON} border-danger bg-danger text-on-danger`,
  muted: `${BUTTON} border-border bg-muted`,
};

export const INPUT =
  'type-input min-h-11 w-full rounded-md border border-outline bg-background px-3.5 py-2 text-text outline-accent-text';

export const LABEL = 'type-smallStrong flex flex-col gap-1.5 text-text-muted';

export const CAPTION = 'type-caption text-text-muted uppercase';

export const TINTS = {
  neutral: 'border-border bg-muted text-text-muted',
  accent: 'border-accent-line bg-accent-tint text-accent-text',
  danger: 'border-danger-line bg-danger-tint text-danger-text',
  warning: 'border-warning-line bg-warning-tint text-warning-text',
  success: 'border-success-line bg-success-tint text-success-text',
};

export function Wordmark(): ReactNode {
  return (
    <p className="type-title">
      Raf<span className="text-accent-text">ta</span>
    </p>
  );
}

export function Failure({ text }: { text: string | undefined }): ReactNode {
  return (
    text && (
      <p role="alert" className="type-small text-danger-text">
        {text}
      </p>
    )
  );
}
