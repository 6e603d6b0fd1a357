import { choosePassages, indexPassages, ownPassage, type OwnPassage } from '@rafta/logic/librarian';
import { union, uniqBy, without } from 'es-toolkit';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary } from '@/state/records';

export interface PassageSelection {
  /** False until every note has been read. */
  ready: boolean;
  listed: OwnPassage[];
  ticked: OwnPassage[];
  setTicked: (passage: OwnPassage, ticked: boolean) => void;
  untick: (ids: string[]) => void;
  /** For a new question. What was unticked stays so, should it be proposed again. */
  reset: () => void;
}

/** What the device proposes for a question. The reader's own ticks outlast any rewording. */
export function usePassageSelection(question: string): PassageSelection {
  const library = useLibrary();
  const buildIndex = useCallback(() => indexPassages(library), [library]);
  const index = useTask(buildIndex).value;
  const [chosen, setChosen] = useState<OwnPassage[]>([]);
  const [unticked, setUnticked] = useState<string[]>([]);

  const asked = useDeferredValue(question);
  const proposed = useMemo(() => (index ? choosePassages(index, asked) : []), [index, asked]);
  const current = chosen.flatMap(({ id, kind }) => ownPassage(library, kind, id) ?? []);
  const listed = uniqBy([...proposed, ...current], ({ id }) => id);
  const untick = (ids: string[]): void => setUnticked((before) => union(before, ids));

  function setTicked(passage: OwnPassage, ticked: boolean): void {
    setChosen([...chosen, passage]);
    if (ticked) setUnticked(without(unticked, passage.id));
    else untick([passage.id]);
  }

  return {
    ready: index !== undefined,
    listed,
    ticked: listed.filter(({ id }) => !unticked.includes(id)),
    setTicked,
    untick,
    reset: () => setChosen([]),
  };
}
