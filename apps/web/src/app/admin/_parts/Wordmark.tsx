import type { ReactNode } from 'react';

export function Wordmark(): ReactNode {
  return (
    <p className="type-title">
      Raf<span className="text-accent-text">ta</span>
    </p>
  );
}
