import { useEffect } from 'react';
import { useNavigation } from '@/lib/navigation';

/** Stands in for a screen that the plan does not allow, however that screen was reached. */
export function PaywallRedirect(): null {
  const navigation = useNavigation();
  useEffect(() => navigation.replace('Paywall'), [navigation]);
  return null;
}
