import { lentBookIds } from '@rafta/logic/shelving';
import { useLibrary } from '@/state/records';

export function useLentIds(): ReadonlySet<string> {
  const library = useLibrary();
  return lentBookIds(library);
}
