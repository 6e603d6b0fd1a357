import { useExplainLock } from '@/entities/plan/useExplainLock';
import { useIsLocked } from '@/state/plan';

/** Wraps an action on a book, so that a locked one explains itself instead. */
export function usePaywallGuard(bookId: string): (action: () => unknown) => () => unknown {
  const locked = useIsLocked()(bookId);
  const explainLock = useExplainLock();
  return (action) => (locked ? () => explainLock(bookId) : action);
}
