import { lazyScreen, type ScreenTable } from '../screenTable';

export const roomScreens = {
  // As modals they have no swipe back, which would take a drag to the right for leaving.
  RoomView: {
    component: lazyScreen(() => import('@/screens/room/RoomViewScreen'), 'RoomViewScreen'),
    path: 'rooms/:roomId/view',
    modal: true,
  },
  RoomWalk: {
    component: lazyScreen(() => import('@/screens/room/RoomWalkScreen'), 'RoomWalkScreen'),
    path: 'rooms/:roomId/walk',
    modal: true,
    immersive: true,
  },
} satisfies ScreenTable;
