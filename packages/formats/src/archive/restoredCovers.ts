import type { RecordSource } from '@rafta/logic/sync';
import type { Revision } from '@rafta/logic/undo';
import { pick } from 'es-toolkit';

/**
 * A restored picture reaches its record by a later edit, once it is uploaded. Counting that edit as
 * part of the restore keeps an undo from taking it for the reader's, and sparing the book.
 */
export function withRestoredCovers(
  source: RecordSource,
  revisions: readonly Revision[],
  coveredIds: ReadonlySet<string>,
): Revision[] {
  return revisions.map((revision) => {
    const { before, after } = revision;
    const current = !before && coveredIds.has(after.id) && source.record(after.entity, after.id);
    if (!current) return revision;
    const stamps = { ...after.stamps, ...pick(current.stamps, ['coverUrl', 'coverColor']) };
    return { after: { ...after, stamps } };
  });
}
