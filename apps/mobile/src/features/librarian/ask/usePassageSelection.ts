import { choosePassages, indexPassages, ownPassage, type OwnPassage } from '@rafta/logic/librarian';
import { uniqBy } from 'es-toolkit';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary } from '@/state/records';

export interface PassageSelection {
  /** False until every note has been read. */
  ready: boolean;
  listed: OwnPassage[];
  ticked: OwnPassage[];
  setTicked: (passage: OwnPassage, ticked: boolean) => void;
}

type Decisions = ReadonlyMap<string, { kind: OwnPassage['kind']; ticked: boolean }>;

/** What the device proposes for a question. The reader's own ticks outlast any rewording. */
export function usePassageSelection(question: string): PassageSelection {
  const library = useLibrary();
  const buildIndex = useCallback(() => indexPassages(library), [library]);
  const index = useTask(buildIndex).value;
  const [decisions, setDecisions] = useState<Decisions>(new Map());

  const asked = useDeferredValue(question);
  const proposed = useMemo(() => (index ? choosePassages(index, asked) : []), [index, asked]);
  const decided = [...decisions].flatMap(([id, { kind }]) => ownPassage(library, kind, id) ?? []);
  const listed = uniqBy([...proposed, ...decided], ({ id }) => id);
  return {
    ready: index !== undefined,
    listed,
    ticked: listed.filter(({ id }) => decisions.get(id)?.ticked ?? true),
    setTicked: ({ id, kind }, ticked) => setDecisions(new Map(decisions).set(id, { kind, ticked })),
  };
}
