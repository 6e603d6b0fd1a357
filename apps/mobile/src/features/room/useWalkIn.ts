import { locate } from '@rafta/logic/shelving';
import { useNavigation } from '@/lib/navigation';
import type { Routes } from '@/lib/navigation';
import { currentEntitlement } from '@/state/plan';
import { currentLibrary } from '@/state/records';

/** Opens the 3D room, or the paywall for a free reader. */
export function useWalkIn(): (target: Routes['RoomWalk']) => void {
  const navigation = useNavigation();
  return (target) => {
    if (currentEntitlement().plan === 'free') navigation.navigate('Paywall');
    // Back to a walk that is already open, so that only one ever holds memory.
    else navigation.navigate('RoomWalk', target, { pop: true });
  };
}

export function useShowInRoom(): (bookId: string) => void {
  const walkIn = useWalkIn();
  return (bookId) => {
    const place = locate(currentLibrary(), bookId);
    if (place) walkIn({ roomId: place.room.id, bookId });
  };
}
