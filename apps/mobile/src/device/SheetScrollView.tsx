import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SheetSwipe } from './sheetSwipe';

/** Replaces the library's own, whose link is a prop that gesture-handler 3's ScrollView ignores. */
export function SheetScrollView(
  props: Omit<ScrollViewProps, 'onScroll' | 'onLayout'>,
): ReactElement {
  const { simultaneousHandlers: swipe, ...tracking } = useScrollHandlers<ScrollView>();
  const scroll = Gesture.Native()
    .shouldCancelWhenOutside(false)
    .simultaneousWithExternalGesture(...swipe);
  return (
    <SheetSwipe value={swipe}>
      <GestureDetector gesture={scroll}>
        <ScrollView {...props} {...tracking} bounces={false} />
      </GestureDetector>
    </SheetSwipe>
  );
}
