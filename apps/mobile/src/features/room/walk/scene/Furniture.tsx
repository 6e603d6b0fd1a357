import { collides, type PlacedObject } from '@rafta/logic/room';
import { useFrame } from '@react-three/fiber';
import { useMemo, useRef, type ReactElement } from 'react';
import type { Material, Mesh } from 'three';
import { geometryOf } from '../models/parts';
import { OBJECT_MODELS } from '../models/objects';
import { useDisposable } from './useDisposable';

interface Props {
  object: PlacedObject;
  minute: number;
  material: Material;
}

export function Furniture({ object, minute, material }: Props): ReactElement {
  const { type, x, z } = object;
  const time = type === 'clock' ? minute : 0;
  const model = useDisposable(useMemo(() => geometryOf(OBJECT_MODELS[type](time)), [type, time]));
  const mesh = useRef<Mesh>(null);
  // A guided walk can end inside an object, which is then hidden to show the book behind it.
  useFrame(({ camera }) => {
    if (mesh.current) mesh.current.visible = !collides(camera.position, object);
  });
  return <mesh ref={mesh} geometry={model} material={material} position={[x, 0, z]} />;
}
