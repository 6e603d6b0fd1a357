import type { Book } from '@rafta/types';

/** What every part of the book's screen is given. A locked book is shown but never changed. */
export interface BookPartProps {
  book: Book;
  locked: boolean;
}

export interface BookSheetProps {
  book: Book;
  visible: boolean;
  onClose: () => void;
}
