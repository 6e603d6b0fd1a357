import {
  countConditions,
  FIRST_LIST_VIEW,
  type BookFilter,
  type ListView,
} from '@rafta/logic/books';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { deviceStore } from '@/state/deviceStore';
import { useLibraryValue } from '@/state/records';
import { useMyId } from '@/state/session';

export const BOOK_LAYOUTS = ['grid', 'dense', 'list'] as const;
export type BookLayout = (typeof BOOK_LAYOUTS)[number];

/** From this many books a list has headings, and starts with small covers. */
export const MIN_LONG_LIST = 60;

/** How the list of all books is shown. */
export interface BookView extends ListView {
  layout: BookLayout;
}

/** Only what the reader chose. The status is stored beside the rest of the filter. */
type StoredView = Partial<BookView> & { status?: string | null };

const NOTHING_CHOSEN: StoredView = {};

// A filter names a reader's own rooms and tags, so the next reader to sign in must not get it.
const useLastView = deviceStore('bookView', { readerId: '', view: NOTHING_CHOSEN });

const useLinked = create<{ filter?: BookFilter }>(() => ({}));

/** While the caller is open, a link's filter stands in for the one that the reader left. */
export function useLinkedFilter(filter: BookFilter | undefined): void {
  useLayoutEffect(() => {
    if (!filter || countConditions(filter) === 0) return undefined;
    useLinked.setState({ filter });
    return () => useLinked.setState({ filter: undefined });
  }, [filter]);
}

export function useBookView(): [view: BookView, change: (changes: Partial<BookView>) => void] {
  const readerId = useMyId();
  const stored = useLastView((last) => (last.readerId === readerId ? last.view : NOTHING_CHOSEN));
  const linked = useLinked(({ filter }) => filter);
  const isLong = useLibraryValue((library) => library.count('book') >= MIN_LONG_LIST);
  const view: BookView = {
    layout: stored.layout ?? (isLong ? 'dense' : 'grid'),
    sort: stored.sort ?? FIRST_LIST_VIEW.sort,
    reversed: stored.reversed ?? FIRST_LIST_VIEW.reversed,
    filter: linked ?? { ...stored.filter, status: stored.status ?? undefined },
  };
  function change(chosen: Partial<BookView>): void {
    const { filter = linked, ...rest } = chosen;
    if (linked) useLinked.setState({ filter });
    const changes: Partial<BookView> = linked ? rest : chosen;
    const { status } = changes.filter ?? stored;
    useLastView.setState({ readerId, view: { ...stored, ...changes, status } });
  }
  return [view, change];
}
