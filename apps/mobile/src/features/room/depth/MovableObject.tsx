import {
  floorAt,
  moveObject,
  nudgeObject,
  pointOfSpot,
  screenX,
  screenY,
  spotOfPoint,
  type Nudge,
  type PlacedObject,
  type Spot,
} from '@rafta/logic/room';
import { roomSize } from '@rafta/tokens';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Tappable } from '@/components/controls/Tappable';
import { haptics } from '@/device/haptics';
import { saveMove } from '@/state/undo';
import { describeSpot, NUDGE_ICONS } from '../nudges';
import { FloorObject, type FloorObjectProps } from './FloorObject';
import type { Camera } from './useCamera';

/** In metres a millisecond. */
const EDGE_PAN_SPEED = 0.002;
const MAX_FRAME_MS = 50;
const SLOP = 4;

/** Drags an object over the floor on the UI thread, and saves where it is let go. */
function useObjectDrag(
  { view, x: cameraX, panned }: Camera,
  { id, dimensions, spot }: PlacedObject,
  roomWidth: number,
  roomPan: PanGesture,
): { drag: PanGesture; held: SharedValue<Spot> } {
  const held = useSharedValue(spot);
  /** From the finger to the object's foot, and that foot on the screen. */
  const grip = useSharedValue({ left: 0, top: 0 });
  const foot = useSharedValue({ left: 0, top: 0 });
  const dragging = useSharedValue(false);
  useEffect(() => held.set({ x: spot.x, depth: spot.depth }), [held, spot.x, spot.depth]);

  const follow = (left: number, top: number): void => {
    'worklet';
    foot.set({ left, top });
    const { x, z } = floorAt(view, cameraX.get(), left, top);
    held.set(spotOfPoint(x, z, dimensions, roomWidth));
  };
  const edgePan = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { left, top } = foot.get();
    const way = Number(left > view.width - roomSize.panZone) - Number(left < roomSize.panZone);
    if (way === 0 || !dragging.get()) return;
    const elapsed = Math.min(MAX_FRAME_MS, timeSincePreviousFrame ?? 0);
    panned.set(cameraX.get() + way * EDGE_PAN_SPEED * elapsed);
    follow(left, top);
  }, false);

  const lift = (): void => {
    haptics.lift();
    edgePan.setActive(true);
  };
  const setDown = async (to: Spot | null): Promise<void> => {
    edgePan.setActive(false);
    if (to) haptics.drop();
    if (!to || !(await saveMove((library) => moveObject(library, id, to)))) held.set(spot);
  };

  const drag = usePanGesture({
    minDistance: SLOP,
    block: roomPan,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, z } = pointOfSpot(held.get(), dimensions, roomWidth);
      const at = { left: screenX(view, cameraX.get(), x, z), top: screenY(view, 0, z) };
      foot.set(at);
      grip.set({ left: at.left - absoluteX, top: at.top - absoluteY });
    },
    onActivate: () => {
      'worklet';
      dragging.set(true);
      scheduleOnRN(lift);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      follow(absoluteX + grip.get().left, absoluteY + grip.get().top);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      dragging.set(false);
      scheduleOnRN(setDown, canceled ? null : held.get());
    },
  });
  return { drag, held };
}

interface Props extends FloorObjectProps {
  roomPan: PanGesture;
  selected: boolean;
  onSelect: () => void;
}

export function MovableObject({ roomPan, selected, onSelect, ...placed }: Props): ReactElement {
  const { camera, object, room } = placed;
  const { t } = useTranslation('room');
  const { drag, held } = useObjectDrag(camera, object, room.layout.width, roomPan);
  return (
    <FloorObject {...placed} held={held} selected={selected}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Tappable
            label={`${t(`objects.${object.type}`)}: ${describeSpot(t, object.spot)}`}
            accessibilityHint={t('objectHint')}
            accessibilityActions={NUDGE_ICONS.map(([name]) => ({
              name,
              label: t(`nudge.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              saveMove((library) =>
                nudgeObject(library, object.id, actionName as Nudge, room.layout.width),
              )
            }
            onPress={onSelect}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>
    </FloorObject>
  );
}
