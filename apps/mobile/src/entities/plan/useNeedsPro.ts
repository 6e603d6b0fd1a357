import { useBookRoom, useEntitlement } from '@/state/plan';

/** Whether the next book would be one more than the free plan holds. */
export function useNeedsPro(): boolean {
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  return useBookRoom() === 0 && isFree;
}
