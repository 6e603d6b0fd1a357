import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { useScrollHandlers } from 'react-native-actions-sheet';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// A sheet's swipe takes every vertical drag from a view that isn't linked to it. The sheet library
// builds that swipe with `Gesture`, to which gesture-handler's newer hooks cannot be linked.

type GestureRefs = ReturnType<typeof useScrollHandlers>['simultaneousHandlers'];

export const SheetSwipe = createContext<GestureRefs>([]);

const UNREACHABLE_DISTANCE = 10_000;

/** Leaves drags to a native control: the swipe waits for a pan that never begins. */
export function BlockSheetSwipe({ children }: { children: ReactNode }): ReactElement {
  const swipe = useContext(SheetSwipe);
  if (swipe.length === 0) return <>{children}</>;
  const blocker = Gesture.Pan()
    .minDistance(UNREACHABLE_DISTANCE)
    .blocksExternalGesture(...swipe);
  return (
    <GestureDetector gesture={blocker}>
      <View>{children}</View>
    </GestureDetector>
  );
}
