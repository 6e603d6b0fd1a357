import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { Drawing, type Frame } from '../paint';

export interface PictureProps {
  minute: number;
  still: boolean;
}

interface Props {
  frame: Frame;
  /** The point of the drawing that stays put. */
  pivot: [x: number, y: number];
  keyframes: CSSAnimationKeyframes;
  duration: number;
  still: boolean;
  children: ReactNode;
}

/** A layer of a drawing that moves to and fro, with no script running. */
export function Moving({
  frame,
  pivot: [x, y],
  keyframes,
  duration,
  still,
  children,
}: Props): ReactElement {
  const focused = useIsFocused();
  const reduced = useReducedMotion();
  const drawing = <Drawing frame={frame}>{children}</Drawing>;
  if (still || reduced) return drawing;
  const [left, top, width, height] = frame;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          transformOrigin: `${Math.round((100 * (x - left)) / width)}% ${Math.round((100 * (y - top)) / height)}%`,
          animationName: keyframes,
          animationDuration: duration,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
          animationPlayState: focused ? 'running' : 'paused',
        },
      ]}
    >
      {drawing}
    </Animated.View>
  );
}
