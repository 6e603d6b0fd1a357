import { deleteBook } from '@rafta/logic/reading';
import { save } from '@/state/save';
import { currentToday } from '@/state/today';

/** The one way in which a book leaves the library, with all that belongs to it. */
export function removeBook(bookId: string): Promise<boolean> {
  return save((library) => deleteBook(library, bookId, currentToday().zone));
}
