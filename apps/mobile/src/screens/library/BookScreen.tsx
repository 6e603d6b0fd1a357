import type { ReactElement } from 'react';
import { Column, Columns } from '@/components/layout/Columns';
import { Deferred } from '@/components/layout/Deferred';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { AboutBook } from '@/features/library/detail/AboutBook';
import { BookFigures } from '@/features/library/detail/BookFigures';
import { BookFrame } from '@/features/library/detail/BookFrame';
import { BookHero } from '@/features/library/detail/BookHero';
import { BookMainAction } from '@/features/library/detail/BookMainAction';
import { BookMenu } from '@/features/library/detail/BookMenu';
import { BookPlace } from '@/features/library/detail/BookPlace';
import { BookProgress } from '@/features/library/detail/BookProgress';
import { BookTabs } from '@/features/library/detail/BookTabs';
import { MoveBookSheet } from '@/features/library/detail/MoveBookSheet';
import { MissingBook } from '@/entities/book/MissingBook';
import type { ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useRow } from '@/state/records';
import { BookLoan } from '@/features/people/loans/BookLoan';
import { LendItem } from '@/features/people/loans/LendItem';
import { AddQuoteItem } from '@/features/writing/AddQuoteItem';
import { PdfItem } from '@/features/pdf/PdfItem';
import { SummaryItem } from '@/features/librarian/SummaryItem';
import { ShowInRoomItem } from '@/features/room/ShowInRoomItem';

interface Params {
  bookId: string;
  /** Shows the shelf picker, as for a book that has just been added. */
  ask?: 'shelf';
}

export function BookScreen({ navigation, route }: ScreenProps<Params>): ReactElement {
  const { bookId, ask } = route.params;
  const book = useRow('book', bookId);
  const locked = useIsLocked()(bookId);
  if (!book) return <MissingBook />;

  const part = { book, locked };
  const askShelf = (): void => navigation.setParams({ ask: 'shelf' });
  return (
    <BookFrame key={bookId} title={book.title} actions={<BookMenu {...part} onMove={askShelf} />}>
      <BookHero {...part} />
      <Deferred>
        <Columns>
          <Column>
            <BookLoan {...part} />
            <BookProgress book={book} />
            <BookMainAction {...part} />
            <BookFigures book={book} />
            <BookPlace {...part} onMove={askShelf} />
            <Deferred>
              <SettingsGroup>
                <AddQuoteItem {...part} />
                <PdfItem {...part} />
                <SummaryItem {...part} />
                <LendItem {...part} />
                <ShowInRoomItem {...part} />
              </SettingsGroup>
            </Deferred>
          </Column>
          <Column>
            <Deferred>
              <BookTabs {...part} />
              <AboutBook {...part} />
            </Deferred>
          </Column>
        </Columns>
      </Deferred>
      <MoveBookSheet
        book={book}
        visible={ask === 'shelf'}
        onClose={() => navigation.setParams({ ask: undefined })}
      />
    </BookFrame>
  );
}
