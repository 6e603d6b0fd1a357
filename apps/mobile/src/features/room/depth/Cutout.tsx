import { scaleAt, screenX, screenY } from '@rafta/logic/room';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CM_PER_METRE, type Frame } from './paint';
import type { Camera } from './useCamera';

/** Nearer things lie over further ones. */
export function zIndexAt(z: number): number {
  'worklet';
  return Math.round(z * CM_PER_METRE);
}

interface Props {
  camera: Camera;
  x: number;
  z: number;
  frame: Frame;
  touchable?: boolean;
  children: ReactNode;
}

/** Places a flat drawing upright on the floor, scaled for its depth. */
export function Cutout({ camera, x, z, frame, touchable, children }: Props): ReactElement {
  const { view, x: cameraX } = camera;
  const [left, top, width, height] = frame;
  const scale = scaleAt(view, z) / CM_PER_METRE;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: screenX(view, cameraX.get(), x, z) }],
  }));
  const box = {
    left: left * scale,
    top: screenY(view, 0, z) + top * scale,
    width: width * scale,
    height: height * scale,
    zIndex: zIndexAt(z),
  };
  return (
    <Animated.View style={[styles.cutout, !touchable && styles.scenery, box, slide]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cutout: { position: 'absolute' },
  scenery: { pointerEvents: 'none' },
});
