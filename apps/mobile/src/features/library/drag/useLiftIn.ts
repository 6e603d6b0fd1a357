import type { Book } from '@rafta/types';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Gap } from './gaps';
import type { BookDrag } from './useBookDrag';

interface LiftInRow {
  /** The held book, if it came from this row or is over it. */
  lifted: Book | undefined;
  /** Where it stood, if that was in this row. */
  origin: Gap | undefined;
  gapIndex: number | undefined;
  /** The selected books go with it. */
  carrying: boolean;
}

/** What a drag means for one row. It changes only when that row must be redrawn. */
export const useLiftIn = (drag: BookDrag, shelfId: string | null): LiftInRow =>
  useStore(
    drag.store,
    useShallow(({ lift, target }) => {
      const aimed = target?.shelfId === shelfId;
      const isOrigin = lift?.origin.shelfId === shelfId;
      return {
        lifted: aimed || isOrigin ? lift?.book : undefined,
        origin: isOrigin ? lift.origin : undefined,
        gapIndex: aimed ? target.index : undefined,
        carrying: lift !== null && lift.ids.length > 1,
      };
    }),
  );
