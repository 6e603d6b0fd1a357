import { useNavigation } from '@/lib/navigation';

/** Wraps an action on a book, so that a locked one leads to the paywall instead. */
export function usePaywallGuard(locked: boolean): (action: () => unknown) => () => unknown {
  const navigation = useNavigation();
  return (action) => (locked ? () => navigation.navigate('Paywall') : action);
}
