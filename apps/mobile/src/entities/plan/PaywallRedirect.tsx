import { useEffect } from 'react';
import { useNavigation } from '@/lib/navigation';
import { useRow } from '@/state/records';

/**
 * Stands in for a screen that the plan does not allow, however that screen was reached. For a
 * housemate's locked book it leads to the book's page, which says whose plan that is.
 */
export function PaywallRedirect({ bookId }: { bookId?: string }): null {
  const navigation = useNavigation();
  const ownerId = useRow('book', bookId)?.ownerId;
  useEffect(() => {
    if (bookId && ownerId) navigation.popTo('Book', { bookId });
    else navigation.replace('Paywall');
  }, [bookId, navigation, ownerId]);
  return null;
}
