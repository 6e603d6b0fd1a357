import { survivorOf } from '@rafta/logic/copies';
import { isShelvable } from '@rafta/logic/shelving';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { useTheme } from '@/theme';
import { BookHistory } from '@/features/reading/BookHistory';
import { UpNextItem } from '@/features/reading/upNext/UpNextItem';
import { BookDrafts } from '@/features/writing/BookDrafts';
import { BookNotes, BookQuotes } from '@/features/writing/BookPassages';
import { BookReview } from '@/features/writing/BookReview';
import type { BookPartProps } from '@/entities/book/bookPart';
import { Column, Columns } from '@/components/layout/Columns';
import { Deferred } from '@/components/layout/Deferred';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { BookOwnership } from '@/features/library/copies/BookOwnership';
import { AboutBook, AboutCopy } from '@/features/library/detail/AboutBook';
import { BookFigures } from '@/features/library/detail/BookFigures';
import { BookFrame } from '@/features/library/detail/BookFrame';
import { BookHero } from '@/features/library/detail/BookHero';
import { BookMainAction } from '@/features/library/detail/BookMainAction';
import { BookMenu } from '@/features/library/detail/BookMenu';
import { BookPlace } from '@/features/library/detail/BookPlace';
import { BookProgress } from '@/features/library/detail/BookProgress';
import { MoveBookSheet } from '@/features/library/detail/MoveBookSheet';
import { BookHousehold } from '@/features/library/household/BookHousehold';
import { WhenLoaded } from '@/entities/WhenLoaded';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { MissingBook } from '@/entities/book/MissingBook';
import type { ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useCount, useLibraryValue } from '@/state/records';
import { BookLoan } from '@/features/people/loans/BookLoan';
import { LendItem } from '@/features/people/loans/LendItem';
import { AddQuoteItem } from '@/features/writing/AddQuoteItem';
import { PdfItem } from '@/features/pdf/PdfItem';
import { SummaryItem } from '@/features/librarian/SummaryItem';
import { ShowInRoomItem } from '@/features/room/ShowInRoom';
import { useTimerAction } from '@/features/reading/timer/timing';

interface Params {
  bookId: string;
  /** Shows the shelf picker, as for a book that has just been added. */
  ask?: 'shelf';
}

export function BookScreen({ navigation, route }: ScreenProps<Params>): ReactElement {
  const { bookId: linkedId, ask } = route.params;
  const book = useLibraryValue((library) => survivorOf(library, linkedId));
  const bookId = book?.id ?? linkedId;
  const locked = useIsLocked()(bookId);
  const timer = useTimerAction(bookId);
  const hasLoans = useCount('loan', bookId) > 0;
  if (!book) return <MissingBook />;

  const part = { book, locked };
  const askShelf = (): void => navigation.setParams({ ask: 'shelf' });
  const place = (
    <>
      <BookFigures book={book} />
      <BookPlace {...part} onMove={askShelf} />
    </>
  );
  return (
    <BookFrame
      key={bookId}
      title={book.title}
      actions={
        <WhenLoaded>
          <BookMenu {...part} onMove={askShelf} />
        </WhenLoaded>
      }
    >
      <BookHero {...part} />
      <WhenLoaded
        fallback={
          <Columns>
            <Column>{place}</Column>
            <Column>
              <BooksSkeleton />
            </Column>
          </Columns>
        }
      >
        <Columns>
          <Column>
            <BookOwnership {...part} />
            <BookLoan {...part} />
            <BookProgress {...part} />
            <BookMainAction {...part} timer={timer} />
            {place}
            <Deferred>
              <BookDrafts {...part} />
              <SettingsGroup>
                <AddQuoteItem {...part} />
                <UpNextItem {...part} />
                <PdfItem {...part} />
                <SummaryItem {...part} />
                {(isShelvable(book) || hasLoans) && <LendItem {...part} />}
                {book.shelfId !== null && <ShowInRoomItem {...part} />}
              </SettingsGroup>
              <BookHousehold {...part} />
            </Deferred>
          </Column>
          <Column>
            <Deferred>
              <BookTabs {...part} />
              <AboutBook {...part} />
              <AboutCopy {...part} />
            </Deferred>
          </Column>
        </Columns>
        <MoveBookSheet
          book={book}
          visible={ask === 'shelf'}
          onClose={() => navigation.setParams({ ask: undefined })}
        />
      </WhenLoaded>
    </BookFrame>
  );
}

interface BookTab {
  value: string;
  label: string;
  count?: number;
  Panel: ComponentType<BookPartProps>;
}

function BookTabs(part: BookPartProps): ReactElement {
  const { t } = useTranslation('writing');
  const { space } = useTheme();
  const [chosen, setChosen] = useState('review');
  const quotes = useCount('quote', part.book.id) || undefined;
  const notes = useCount('note', part.book.id) || undefined;
  const tabs: BookTab[] = [
    { value: 'review', label: t('review.tab'), Panel: BookReview },
    { value: 'quotes', label: t('quote.tab'), count: quotes, Panel: BookQuotes },
    { value: 'notes', label: t('note.tab'), count: notes, Panel: BookNotes },
    { value: 'history', label: t('historyTab'), Panel: BookHistory },
  ];
  return (
    <View style={{ gap: space.lg }}>
      <UnderlineTabs options={tabs} value={chosen} onChange={setChosen} />
      {tabs.map(({ value, Panel }) => value === chosen && <Panel key={value} {...part} />)}
    </View>
  );
}
