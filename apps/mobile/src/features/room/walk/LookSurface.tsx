import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Walking } from './useWalker';

const TAP_SLOP = 8;
/** The view turns a little faster than the finger, so that one sweep is a good look round. */
const LOOK_GAIN = 1.8;

interface Props {
  label: string;
  width: number;
  height: number;
  /** From the eye to the screen, in points. */
  focalLength: number;
  act: Walking['act'];
}

/** Lies over the picture: a drag looks around, and a tap reaches for a book. */
export function LookSurface({ label, width, height, focalLength, act }: Props): ReactElement {
  const turn = LOOK_GAIN / focalLength;
  const look = usePanGesture({
    runOnJS: true,
    minDistance: TAP_SLOP,
    onUpdate: ({ changeX, changeY }) =>
      act((walker) => walker.look(changeX * turn, changeY * turn)),
  });
  const reach = useTapGesture({
    runOnJS: true,
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) =>
      act((walker) =>
        walker.tap({ right: (x - width / 2) / focalLength, up: (height / 2 - y) / focalLength }),
      ),
  });
  return (
    <GestureDetector gesture={useCompetingGestures(look, reach)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
