import {
  FLOOR_IN_VIEW,
  pointOfSpot,
  scaleAt,
  screenX,
  screenY,
  type PlacedObject,
  type Spot,
} from '@rafta/logic/room';
import { roomColors, size } from '@rafta/tokens';
import { minBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Ellipse } from 'react-native-svg';
import { useTheme } from '@/theme';
import type { FurnishedRoom } from '../useRoom';
import { zIndexAt } from './Cutout';
import { OBJECT_DRAWINGS } from './drawings';
import { CM_PER_METRE, Drawing, Glow, type Frame } from './paint';
import type { Camera } from './useCamera';

const FIRELIGHT: Frame = [-150, -42, 300, 110];

export interface FloorObjectProps {
  camera: Camera;
  room: FurnishedRoom;
  object: PlacedObject;
}

interface Props extends FloorObjectProps {
  /** Its position while being dragged. Without this it is a still picture. */
  held?: SharedValue<Spot>;
  selected?: boolean;
  /** Lies over the drawing, at the object's own size. */
  children?: ReactNode;
}

/** Drawn at its nearest size, and scaled down as it goes back, so that it stays sharp. */
export function FloorObject({
  camera,
  room,
  object,
  held,
  selected,
  children,
}: Props): ReactElement {
  const { accent } = useTheme();
  const { view, x: cameraX } = camera;
  const { dimensions, spot, type } = object;
  const { Picture, frame } = OBJECT_DRAWINGS[type];
  const roomWidth = room.layout.width;
  const windowX = minBy(room.layout.windows, (x) => Math.abs(x - object.x)) ?? 0;
  const nearest = scaleAt(view, FLOOR_IN_VIEW);
  const thumb = (size.touch * nearest) / view.scale;
  const width = Math.max(thumb, dimensions.width * nearest);
  const height = Math.max(thumb, dimensions.height * nearest);

  const point = useDerivedValue(() => pointOfSpot(held?.get() ?? spot, dimensions, roomWidth));
  const standing = useAnimatedStyle(() => {
    const { x, z } = point.get();
    const scale = scaleAt(view, z) / nearest;
    return {
      zIndex: zIndexAt(z),
      transform: [
        { translateX: screenX(view, cameraX.get(), x, z) - width / 2 },
        { translateY: screenY(view, 0, z) - (height * (1 + scale)) / 2 },
        { scale },
      ],
    };
  });
  // The shadow falls away from the window, and lengthens with the distance from it.
  const falling = useAnimatedStyle(() => {
    const { x, z } = point.get();
    const length = (z / FLOOR_IN_VIEW) * Math.min(1, dimensions.height);
    return {
      transform: [
        { translateX: clamp((x - windowX) / z, -1, 1) * length * 0.3 * nearest },
        { translateY: length * 0.14 * nearest },
        { scaleY: 1 + length * 0.7 },
      ],
    };
  });

  const boxOf = ([left, top, across, down]: Frame): ViewStyle => ({
    left: width / 2 + (left * nearest) / CM_PER_METRE,
    top: height + (top * nearest) / CM_PER_METRE,
    width: (across * nearest) / CM_PER_METRE,
    height: (down * nearest) / CM_PER_METRE,
  });
  const ground: Frame = [
    -dimensions.width * 85,
    -dimensions.depth * 32,
    dimensions.width * 170,
    dimensions.depth * 64,
  ];
  const shadow = <Glow frame={ground} color={roomColors.shadow} strength={0.62} />;
  return (
    <Animated.View style={[styles.object, { width, height }, standing]}>
      <Animated.View style={[styles.part, boxOf(ground), falling]}>
        <Drawing frame={ground}>{shadow}</Drawing>
      </Animated.View>
      {type === 'fireplace' && (
        <View style={[styles.part, boxOf(FIRELIGHT)]}>
          <Drawing frame={FIRELIGHT}>
            <Glow
              frame={FIRELIGHT}
              color={roomColors.flame.base}
              strength={0.6 - 0.3 * room.light.brightness}
            />
          </Drawing>
        </View>
      )}
      <View style={[styles.part, boxOf(ground)]}>
        <Drawing frame={ground}>
          {shadow}
          {selected && (
            <Ellipse
              rx={dimensions.width * 68}
              ry={dimensions.depth * 27}
              fill={accent.tint}
              stroke={accent.solid}
              strokeWidth={size.focusRing}
            />
          )}
        </Drawing>
      </View>
      <View style={[styles.part, boxOf(frame)]}>
        <Picture minute={room.minute} still={!held} />
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  object: { position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none' },
  part: { position: 'absolute', pointerEvents: 'none' },
});
