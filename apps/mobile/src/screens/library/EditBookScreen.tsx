import { useState, type ReactElement } from 'react';
import { BookEditor } from '@/features/library/detail/BookEditor';
import { MissingBook } from '@/entities/book/MissingBook';
import { PaywallRedirect } from '@/entities/plan/PaywallRedirect';
import type { ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useRow } from '@/state/records';

export function EditBookScreen({
  route,
}: ScreenProps<{ bookId: string; only?: 'copy' }>): ReactElement {
  const book = useRow('book', route.params.bookId);
  const locked = useIsLocked()(route.params.bookId);
  // A book deleted or locked in mid-edit must not take the reader's typing away with it.
  const [opened, setOpened] = useState(book && { book, locked });
  if (book && !opened) setOpened({ book, locked });

  if (!opened) return <MissingBook />;
  return opened.locked ? (
    <PaywallRedirect bookId={opened.book.id} />
  ) : (
    <BookEditor book={opened.book} only={route.params.only} />
  );
}
