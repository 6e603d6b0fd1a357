import type { BookFilter, BookSort } from '@rafta/logic/books';
import type { BookStatus } from '@rafta/types';
import { deviceStore } from '@/state/deviceStore';
import { useMyId } from '@/state/session';

/** How the list of all books is shown. */
export interface BookView {
  layout: 'grid' | 'list';
  sort: BookSort;
  status: BookStatus | null;
  filter: BookFilter;
}

const DEFAULT_VIEW: BookView = { layout: 'grid', sort: 'added', status: null, filter: {} };

// A filter names a reader's own rooms and tags, so the next reader to sign in must not get it.
const useLastView = deviceStore('bookView', { readerId: '', view: DEFAULT_VIEW });

export function useBookView(): [view: BookView, change: (changes: Partial<BookView>) => void] {
  const readerId = useMyId();
  const view = useLastView((last) => (last.readerId === readerId ? last.view : DEFAULT_VIEW));
  return [view, (changes) => useLastView.setState({ readerId, view: { ...view, ...changes } })];
}
