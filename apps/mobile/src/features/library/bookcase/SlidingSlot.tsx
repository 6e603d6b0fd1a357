import { bookcaseSize } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SlidingView } from '@/device/SlidingView';

interface Props {
  left: number;
  /** Above the board or the floor. */
  bottom?: number;
  inFront?: boolean;
  children: ReactNode;
}

/** Positions its child on a shelf, and animates changes of position. */
export function SlidingSlot({ left, bottom = 0, inFront, children }: Props): ReactElement {
  const place = {
    zIndex: inFront ? 1 : 0,
    transform: [{ translateX: left }, { translateY: -bottom }],
  };
  return <SlidingView style={[styles.standing, place]}>{children}</SlidingView>;
}

const styles = StyleSheet.create({
  standing: { position: 'absolute', left: bookcaseSize.endPadding, bottom: bookcaseSize.setback },
});
