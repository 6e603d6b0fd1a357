import { scaleAt } from '@rafta/logic/room';
import { motion } from '@rafta/tokens';
import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withDecay } from 'react-native-reanimated';
import { useNavigation } from '@/lib/navigation';
import type { FurnishedRoom } from '../useRoom';
import { MovableObject } from './MovableObject';
import { PanButtons } from './PanButtons';
import { Scenery } from './Scenery';
import { useCamera, type Camera } from './useCamera';

/** What stands this far from the wall keeps pace with a panning finger. */
const GRIP_DEPTH = 1;

interface Props {
  room: FurnishedRoom;
  width: number;
  height: number;
  selectedId: string | undefined;
  onSelect: (objectId: string) => void;
  cameraRef: Ref<Camera>;
}

export function DepthView({
  room,
  width,
  height,
  selectedId,
  onSelect,
  cameraRef,
}: Props): ReactElement {
  const navigation = useNavigation();
  const camera = useCamera(room.layout, width, height);
  useImperativeHandle(cameraRef, () => camera, [camera]);
  const { view, x, panned } = camera;
  const pace = scaleAt(view, GRIP_DEPTH);
  const releasedAt = useSharedValue(-Infinity);

  const pan = usePanGesture({
    onBegin: () => {
      'worklet';
      panned.set(x.get());
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      panned.set(clamp(panned.get() - changeX / pace, view.leftmost, view.rightmost));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      releasedAt.set(Date.now());
      panned.set(
        withDecay({
          velocity: -velocityX,
          velocityFactor: 1 / pace,
          clamp: [view.leftmost, view.rightmost],
        }),
      );
    },
  });
  const openBookcase = (bookcaseId: string): void => {
    // A mouse that lets go after panning still clicks what is under it.
    if (Date.now() - releasedAt.get() > motion.quick)
      navigation.navigate('Bookcase', { bookcaseId });
  };

  const overflows =
    room.layout.width * view.scale > width ||
    room.objects.some(
      (object) => Math.abs(object.x - view.start) * scaleAt(view, object.z) > width / 2,
    );

  return (
    <>
      <GestureDetector gesture={pan}>
        <View collapsable={false} testID="depth-view" style={styles.stage}>
          <Scenery
            camera={camera}
            layout={room.layout}
            light={room.light}
            onOpenBookcase={openBookcase}
          />
          {room.objects.map((object) => (
            <MovableObject
              key={object.id}
              camera={camera}
              room={room}
              object={object}
              roomPan={pan}
              selected={object.id === selectedId}
              onSelect={() => onSelect(object.id)}
            />
          ))}
        </View>
      </GestureDetector>
      {overflows && <PanButtons camera={camera} />}
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
