import type { Steps } from '@rafta/formats/files';
import type { MemoryLibrary } from '@rafta/logic/sync';
import { startTransition, useEffect, useState } from 'react';
import { inSlices } from '../inSlices';
import { wholeLibrary } from '../wholeLibrary';

type Work<Value> = (library: MemoryLibrary) => Steps<Value>;

interface WorkedOut<Value> {
  /** While `pending`, this is still the earlier work's. */
  value?: Value;
  error?: unknown;
  pending: boolean;
}

/** The result of long work on the library, done between frames and again whenever `work` changes. */
export function useWorkedOut<Value>(work: Work<Value>): WorkedOut<Value> {
  const [settled, setSettled] = useState<{ work?: Work<Value>; value?: Value; error?: unknown }>(
    {},
  );
  useEffect(() => {
    const stopping = new AbortController();
    wholeLibrary()
      .then((library) => inSlices(work(library), stopping.signal))
      .then(
        // As a transition, the result is drawn in slices too.
        (value) => startTransition(() => setSettled({ work, value })),
        (error: unknown) => stopping.signal.aborted || setSettled({ work, error }),
      );
    return () => stopping.abort();
  }, [work]);
  return { value: settled.value, error: settled.error, pending: settled.work !== work };
}
