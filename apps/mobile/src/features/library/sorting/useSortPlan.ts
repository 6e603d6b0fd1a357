import { planSort, type SortPlan, type SortRequest } from '@rafta/logic/sorting';
import { useCallback } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary } from '@/state/records';

/** Plans again whenever a book or shelf changes. While `pending`, the plan is the one before. */
export function useSortPlan(request: SortRequest): { plan?: SortPlan; pending: boolean } {
  const {
    piece: { entity, id },
    by,
    allotment,
    missingIds,
  } = request;
  const library = useLibrary();
  const start = useCallback(
    () => planSort(library, { piece: { entity, id }, by, allotment, missingIds }),
    [library, entity, id, by, allotment, missingIds],
  );
  const { value, error, pending } = useTask(start);
  if (error) throw error;
  return { plan: value, pending };
}
