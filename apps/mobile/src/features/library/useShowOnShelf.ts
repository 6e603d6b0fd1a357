import { locate } from '@rafta/logic/shelving';
import { useNavigation } from '@/lib/navigation';
import { currentLibrary } from '@/state/records';

/** Opens a book's bookcase with its spine marked, or Unplaced if it has no shelf. */
export function useShowOnShelf(): (bookId: string) => void {
  const navigation = useNavigation();
  return (bookId) => {
    const place = locate(currentLibrary(), bookId);
    if (place) navigation.navigate('Bookcase', { bookcaseId: place.bookcase.id, bookId });
    else navigation.navigate('Unplaced');
  };
}
