import type { Book, Edit } from '@rafta/types';
import { isAtHand, isGivenBack, NOT_PARTED } from '../books';
import type { Today } from '../dates';
import type { Library } from '../library';
import { editLoan, openLoanOf, returnedOn } from '../people';
import { changeStatus, dequeue } from '../reading';

type Day = Omit<Today, 'day'>;

export interface Parting extends Pick<Book, 'ownership' | 'partedTo'> {
  partedOn: string;
  /** For a book that is being read, which is otherwise paused. */
  finished?: boolean;
}

/** Ends the book's loan, its place in Up next and its reading. All that was written stays. */
export function partWith(
  library: Library,
  bookId: string,
  { finished, ...set }: Parting,
  today: Day,
): Edit[] {
  const book = library.row('book', bookId);
  if (!book) return [];
  const loan = openLoanOf(library, bookId);
  const lastDay = { ...today, date: set.partedOn };
  return [
    { entity: 'book', entityId: bookId, set },
    ...(loan ? [editLoan(loan.id, returnedOn(loan, set.partedOn))] : []),
    ...(book.status === 'reading'
      ? changeStatus(library, bookId, finished ? 'finished' : 'paused', lastDay)
      : dequeue(library, bookId)),
  ];
}

/** The book returns to the place that it had. */
export const takeBack = (book: Book): Edit[] => [
  {
    entity: 'book',
    entityId: book.id,
    set: { ownership: isGivenBack(book) ? 'borrowed' : 'owned', ...NOT_PARTED },
  },
];

/** Parts with the book today, takes it back, or only corrects the record. */
export function changeOwnership(
  library: Library,
  book: Book,
  ownership: Book['ownership'],
  today: Day,
): Edit[] {
  if (book.ownership === ownership) return [];
  const isParting =
    ownership === 'neverOwned' ? book.ownership === 'borrowed' : !isAtHand({ ownership });
  if (isParting && isAtHand(book)) {
    const partedTo = ownership === 'neverOwned' ? book.acquiredFrom : null;
    return partWith(library, book.id, { ownership, partedOn: today.date, partedTo }, today);
  }
  const forgetsParting = !isParting && Boolean(book.partedOn ?? book.partedTo);
  return [
    { entity: 'book', entityId: book.id, set: { ownership, ...(forgetsParting && NOT_PARTED) } },
  ];
}
