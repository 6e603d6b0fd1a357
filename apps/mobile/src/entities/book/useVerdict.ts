import {
  ownershipVerdict,
  ownsTheWork,
  type SoughtBook,
  type Verdict,
} from '@rafta/logic/collection';
import type { Book } from '@rafta/types';
import { useMemo } from 'react';
import { useLibrary } from '@/state/records';

export function useVerdict(sought: SoughtBook | undefined): Verdict | undefined {
  const library = useLibrary();
  return useMemo(() => sought && ownershipVerdict(library, sought), [library, sought]);
}

/** The reader's own copy of a work, in any edition. */
export function useCopyOfWork(sought: SoughtBook | undefined): Book | undefined {
  const verdict = useVerdict(sought);
  return verdict && ownsTheWork(verdict) ? verdict.copies[0] : undefined;
}
