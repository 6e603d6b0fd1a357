import { RoomViewScreen } from '@/screens/room/RoomViewScreen';
import { RoomWalkScreen } from '@/screens/room/RoomWalkScreen';
import type { ScreenTable } from '../screenTable';

export const roomScreens = {
  // As modals they have no swipe back, which would take a drag to the right for leaving.
  RoomView: { component: RoomViewScreen, path: 'rooms/:roomId/view', modal: true },
  RoomWalk: { component: RoomWalkScreen, path: 'rooms/:roomId/walk', modal: true, immersive: true },
} satisfies ScreenTable;
