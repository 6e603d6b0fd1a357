import type { RecordSource } from '@rafta/logic/sync';
import type { Revision } from '@rafta/logic/undo';
import { spineKeyOf } from '@rafta/types';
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
    const uploaded = [
      ...(coveredIds.has(after.id) ? ['coverUrl', 'coverColor'] : []),
      ...(coveredIds.has(spineKeyOf(after.id)) ? ['spineUrl', 'spineColor'] : []),
    ];
    const current = !before && uploaded.length > 0 && source.record(after.entity, after.id);
    if (!current) return revision;
    const stamps = { ...after.stamps, ...pick(current.stamps, uploaded) };
    return { after: { ...after, stamps } };
  });
}
