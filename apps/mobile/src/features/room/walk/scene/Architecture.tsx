import { ROOM, RUG } from '@rafta/logic/room';
import { useFrame } from '@react-three/fiber';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { BoxGeometry, InstancedMesh, Matrix4, type BufferGeometry, type Material } from 'three';
import type { FurnishedRoom } from '../../useRoom';
import {
  lampHalo,
  lanternHalo,
  rugAndLantern,
  wallDecor,
  windowBay,
  windowScenery,
} from '../models/fixtures';
import { geometryOf } from '../models/parts';
import { DRAW_DISTANCE } from '../shaders/light';
import type { Materials } from './Materials';
import { useDisposable } from './useDisposable';

/** How many metres the camera moves before the visible instances are chosen again. */
const REFRESH_DISTANCE = 2;
const MAX_INSTANCES = Math.ceil((2 * (DRAW_DISTANCE + REFRESH_DISTANCE)) / RUG.width);
/** The walls are drawn last, so that the depth test skips their hidden pixels. */
const SHELL_RENDER_ORDER = 1;

interface InstancedProps {
  model: BufferGeometry;
  material: Material;
  places: readonly number[];
}

function placeCopies(mesh: InstancedMesh, places: readonly number[]): void {
  const matrix = new Matrix4();
  places.forEach((x, index) => mesh.setMatrixAt(index, matrix.setPosition(x, 0, 0)));
  mesh.count = places.length;
  mesh.instanceMatrix.needsUpdate = true;
}

/** One model at each visible place, in one draw call. */
function Instanced({ model, material, places }: InstancedProps): ReactElement {
  useDisposable(model);
  const mesh = useDisposable(
    useMemo(() => new InstancedMesh(model, material, MAX_INSTANCES), [model, material]),
  );
  const placedFrom = useRef(Infinity);
  useLayoutEffect(() => {
    placedFrom.current = Infinity;
  }, [mesh, places]);
  useFrame(({ camera: { position } }) => {
    if (Math.abs(position.x - placedFrom.current) < REFRESH_DISTANCE) return;
    placedFrom.current = position.x;
    placeCopies(
      mesh,
      places.filter((x) => Math.abs(x - position.x) < DRAW_DISTANCE + REFRESH_DISTANCE),
    );
  });
  return <primitive object={mesh} frustumCulled={false} />;
}

export function Architecture({
  room,
  materials,
}: {
  room: FurnishedRoom;
  materials: Materials;
}): ReactElement {
  const { width, height, windows, rugs } = room.layout;
  const bareWall = room.layout.bookcases.length === 0;
  const [entrance = 0] = rugs;
  const shell = useDisposable(
    useMemo(
      () =>
        new BoxGeometry(width, height, ROOM.depth).translate(width / 2, height / 2, ROOM.depth / 2),
      [width, height],
    ),
  );
  const decor = useDisposable(
    useMemo(() => geometryOf(wallDecor(width, entrance, bareWall)), [width, entrance, bareWall]),
  );
  const bay = useMemo(() => geometryOf(windowBay()), []);
  const view = useMemo(() => geometryOf(windowScenery(room.light)), [room.light]);
  const rug = useMemo(() => geometryOf(rugAndLantern(height)), [height]);
  const lampGlow = useMemo(() => geometryOf(lampHalo()), []);
  const lanternGlow = useMemo(() => geometryOf(lanternHalo(height)), [height]);
  return (
    <>
      <mesh geometry={shell} material={materials.shell} renderOrder={SHELL_RENDER_ORDER} />
      <mesh geometry={decor} material={materials.model} />
      <Instanced model={bay} material={materials.model} places={windows} />
      <Instanced model={view} material={materials.model} places={windows} />
      <Instanced model={rug} material={materials.model} places={rugs} />
      <Instanced model={lampGlow} material={materials.halo} places={windows} />
      <Instanced model={lanternGlow} material={materials.halo} places={rugs} />
    </>
  );
}
