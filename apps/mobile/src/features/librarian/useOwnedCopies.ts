import { findOwned } from '@rafta/logic/librarian';
import type { Book } from '@rafta/types';
import type { NamedBook } from '@rafta/types/endpoints/librarian';
import { useCallback } from 'react';
import { useTask } from '@/lib/scheduler';
import { useRows } from '@/state/records';

/** The reader's copy of each named book, where they have one. Null until that is known. */
export function useOwnedCopies(named: readonly NamedBook[]): (Book | undefined)[] | null {
  const books = useRows('book');
  const find = useCallback(() => findOwned(books, named), [books, named]);
  return useTask(find).value ?? null;
}
