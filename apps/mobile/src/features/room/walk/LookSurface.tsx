import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { focalLength } from './lens';
import type { Walking } from './useWalker';

const TAP_SLOP = 8;
/** The view turns a little faster than the finger, so that one sweep is a good look round. */
const LOOK_GAIN = 1.8;

interface Props {
  label: string;
  width: number;
  height: number;
  act: Walking['act'];
}

/** Covers the canvas: a drag looks around, and a tap picks a book. */
export function LookSurface({ label, width, height, act }: Props): ReactElement {
  const focal = focalLength(width, height);
  const turn = LOOK_GAIN / focal;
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
      act((walker) => walker.tap({ right: (x - width / 2) / focal, up: (height / 2 - y) / focal })),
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
