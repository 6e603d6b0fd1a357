import { lentBookIds } from '@rafta/logic/shelving';
import { useMemo } from 'react';
import { useLibrary } from '@/state/records';

export function useLentIds(): ReadonlySet<string> {
  const library = useLibrary('loan');
  return useMemo(() => lentBookIds(library), [library]);
}
