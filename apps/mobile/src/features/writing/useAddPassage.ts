import type { PassageKind } from '@rafta/logic/writing';
import { useNavigation } from '@/lib/navigation';

/** A quote starts from a photo, and a note from the keyboard. */
export function useAddPassage(entity: PassageKind): (bookId: string) => void {
  const navigation = useNavigation();
  return (bookId) =>
    entity === 'quote'
      ? navigation.navigate('QuoteCapture', { bookId })
      : navigation.navigate('EditPassage', { bookId, entity });
}
