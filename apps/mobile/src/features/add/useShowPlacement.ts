import { isShelvable, locate } from '@rafta/logic/shelving';
import { useNavigation } from '@/lib/navigation';
import { currentLibrary } from '@/state/records';
import type { Destination } from '@/entities/shelf/DestinationRow';

/** Leaves the add screen for the new book's spine, or for the question of where it stands. */
export function useShowPlacement(destination: Destination): (bookId: string) => void {
  const navigation = useNavigation();
  return (bookId) => {
    const place = locate(currentLibrary(), bookId);
    const book = currentLibrary().row('book', bookId);
    if (place) navigation.popTo('Bookcase', { bookcaseId: place.bookcase.id, bookId });
    else if (destination === null) navigation.goBack();
    else
      navigation.replace('Book', { bookId, ask: book && isShelvable(book) ? 'shelf' : undefined });
  };
}
