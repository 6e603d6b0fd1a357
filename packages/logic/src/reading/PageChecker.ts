import type { Change, Edit } from '@rafta/types';
import { isEqual } from 'es-toolkit';
import type { Library } from '../library';
import { reconcilePage, reconcilePages, trackedBookIds } from './pages';

interface Conditions {
  zone: string;
  refused: readonly Change[];
  isLocked: (bookId: string) => boolean;
}

/**
 * Checks books' pages after each sync. Two devices may disagree on a page, by their time zones or
 * versions. So each makes a correction once, and not again until the book's reading changes.
 */
export class PageChecker {
  private readonly lastCorrections = new Map<string, unknown>();

  /** Gives the plan to save, if any page is off. */
  check(
    library: Library,
    { zone, refused, isLocked }: Conditions,
  ): ((library: Library) => Edit[]) | undefined {
    // Writing again what the server has refused would only be refused again.
    const refusedIds = new Set(refused.map(({ set, entityId }) => set?.bookId ?? entityId));
    const isAllowed = ({ entityId }: Edit): boolean => !refusedIds.has(entityId);
    const bookIds = new Set<string>();
    for (const id of trackedBookIds(library)) {
      if (refusedIds.has(id) || isLocked(id)) continue;
      const edits = reconcilePage(library, id, zone).filter(isAllowed);
      const correction = [
        edits,
        library.referrers('read', id),
        library.referrers('readingSession', id),
      ];
      if (edits.length === 0 || isEqual(correction, this.lastCorrections.get(id))) continue;
      this.lastCorrections.set(id, correction);
      bookIds.add(id);
    }
    if (bookIds.size === 0) return undefined;
    return (latest) => reconcilePages(latest, zone, (id) => bookIds.has(id)).filter(isAllowed);
  }
}
