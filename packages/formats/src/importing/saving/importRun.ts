import { newId } from '@rafta/logic/ids';

/** Enough to undo an import, since the ids of its records share a prefix. */
export interface ImportRun {
  idPrefix: string;
  startedAt: string;
  /** Absent from runs that 0.1.1 stored, whose background filling looks like a reader's edit. */
  fillingIsMarked?: true;
}

const SERIAL_DIGITS = 8;

export const newImportRun = (now: Date): ImportRun => ({
  idPrefix: newId().slice(0, -SERIAL_DIGITS),
  startedAt: now.toISOString(),
  fillingIsMarked: true,
});

/** Gives out the run's ids, which sort in the order given. */
export function idsOf({ idPrefix }: ImportRun): () => string {
  let serial = 0;
  return () => idPrefix + (serial++).toString(16).padStart(SERIAL_DIGITS, '0');
}
