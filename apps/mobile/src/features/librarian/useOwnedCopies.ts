import { findOwned } from '@rafta/logic/librarian';
import type { Book } from '@rafta/types';
import type { NamedBook } from '@rafta/types/endpoints/librarian';
import { useLayoutEffect, useState } from 'react';
import { useRows } from '@/state/records';
import { runInSlices } from '@/lib/runInSlices';

/** The reader's copy of each named book, where they have one. Null until that is known. */
export function useOwnedCopies(named: readonly NamedBook[]): (Book | undefined)[] | null {
  const books = useRows('book');
  const [owned, setOwned] = useState<(Book | undefined)[] | null>(null);
  useLayoutEffect(() => runInSlices(findOwned(books, named), setOwned), [books, named]);
  return owned;
}
