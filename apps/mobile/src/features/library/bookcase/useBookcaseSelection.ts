import { orderedBooks, orderedShelves } from '@rafta/logic/shelving';
import { useMemo } from 'react';
import { useSelectable, useSelection, type Selection } from '@/entities/selection/useSelection';
import { useLibrary } from '@/state/records';
import type { IsLit } from './useSpotlight';

/** The tray's books can be picked too. "Select all" takes the bookcase's, or those that are lit. */
export function useBookcaseSelection(bookcaseId: string, isLit: IsLit): Selection {
  const selection = useSelection();
  const library = useLibrary();
  const isSelecting = selection.ids !== null;
  const books = useMemo(() => {
    if (!isSelecting) return undefined;
    const shelved = orderedShelves(library, bookcaseId).flatMap(({ id }) =>
      orderedBooks(library, id),
    );
    if (library.row('bookcase', bookcaseId)?.kind === 'pile') shelved.reverse();
    return {
      shown: [...shelved, ...orderedBooks(library, null)],
      all: isLit ? shelved.filter(isLit) : shelved,
    };
  }, [bookcaseId, isLit, isSelecting, library]);
  useSelectable(selection, books?.shown, books?.all);
  return selection;
}
