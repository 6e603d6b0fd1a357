import type { Walker } from '@rafta/logic/room';
import { useFrame, useThree } from '@react-three/fiber';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { PerspectiveCamera } from 'three';
import type { FurnishedRoom } from '../../useRoom';
import { verticalFov } from '../lens';
import { Architecture } from './Architecture';
import { Furniture } from './Furniture';
import { Materials } from './Materials';
import { Shelving } from './Shelving';
import { useDisposable } from './useDisposable';

/** After an idle spell or a stall, the time since the last frame is too long to animate by. */
const FIRST_FRAME_SECONDS = 1 / 60;
const MAX_FRAME_SECONDS = 0.5;

interface Props {
  room: FurnishedRoom;
  walker: Walker;
  /** After each frame, with the book that has just come off its shelf, if any. */
  onStep: (takenId: string | undefined) => void;
}

/** Draws on demand: each frame asks for the next only while the walker is still moving. */
export function Scene({ room, walker, onStep }: Props): ReactElement {
  const invalidate = useThree((state) => state.invalidate);
  const getThree = useThree((state) => state.get);
  const { width, height } = useThree((state) => state.size);
  const reduced = useReducedMotion();
  const materials = useDisposable(useMemo(() => new Materials(), []));
  const wasMoving = useRef(false);

  useLayoutEffect(() => {
    materials.light(room);
    invalidate();
  }, [materials, room, invalidate]);

  useLayoutEffect(() => {
    const camera = getThree().camera as PerspectiveCamera;
    camera.fov = verticalFov(width, height);
    camera.updateProjectionMatrix();
  }, [getThree, width, height]);

  // A negative priority runs first, so that the parts below see where the camera now is.
  useFrame(({ camera }, delta) => {
    const seconds = wasMoving.current ? Math.min(delta, MAX_FRAME_SECONDS) : FIRST_FRAME_SECONDS;
    const { moving, takenId } = walker.advance(seconds);
    const { x, y, z, yaw, pitch } = walker.pose;
    camera.position.set(x, y, z);
    camera.rotation.set(pitch, yaw, 0, 'YXZ');
    materials.follow(walker, room.layout, reduced ? 0 : seconds);
    wasMoving.current = moving;
    if (moving) invalidate();
    onStep(takenId);
  }, -1);

  return (
    <>
      <Architecture room={room} materials={materials} />
      <Shelving kind="timber" layout={room.layout} materials={materials} />
      <Shelving kind="books" layout={room.layout} materials={materials} />
      <Shelving kind="letters" layout={room.layout} materials={materials} />
      <Shelving kind="photos" layout={room.layout} materials={materials} />
      {room.objects.map((object) => (
        <Furniture
          key={object.id}
          object={object}
          minute={room.minute}
          material={materials.model}
        />
      ))}
    </>
  );
}
