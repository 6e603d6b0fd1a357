import { useNavigation } from '@/lib/navigation';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';

/** Opens Add book, or the paywall where the plan has no room for another. */
export function useAddBook(): (shelfId?: string) => void {
  const navigation = useNavigation();
  const needsPro = useNeedsPro();
  return (shelfId) =>
    needsPro ? navigation.navigate('Paywall') : navigation.navigate('AddBook', { shelfId });
}
