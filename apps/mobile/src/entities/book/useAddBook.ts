import { useNavigation } from '@/lib/navigation';
import { useCanAddBook } from '@/entities/plan/useNeedsPro';

/** Opens Add book, or the paywall where the plan has no room for another. */
export function useAddBook(): (shelfId?: string) => void {
  const navigation = useNavigation();
  const canAdd = useCanAddBook();
  return (shelfId) =>
    canAdd ? navigation.navigate('AddBook', { shelfId }) : navigation.navigate('Paywall');
}
