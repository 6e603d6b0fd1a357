import { ROOM, RUG } from '@rafta/logic/room';
import { useFrame } from '@react-three/fiber';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { BoxGeometry, InstancedMesh, Matrix4, type BufferGeometry, type Material } from 'three';
import type { FurnishedRoom } from '../../useRoom';
import {
  centrepiece,
  furnishings,
  lampHalo,
  lanternHalo,
  outlook,
  windowBay,
} from '../models/fixtures';
import { geometryOf } from '../models/parts';
import { SIGHT } from '../shaders/light';
import type { Materials } from './Materials';
import { useOwned } from './useOwned';

/** How many metres the walker goes before the copies in sight are chosen again. */
const SLACK = 2;
const MOST_IN_SIGHT = Math.ceil((2 * (SIGHT + SLACK)) / RUG.width);
/** After all else, so that no wall is shaded only to be covered. */
const LAST = 1;

interface RepeatedProps {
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

/** One model at each of its places in sight, in one draw call. */
function Repeated({ model, material, places }: RepeatedProps): ReactElement {
  useOwned(model);
  const mesh = useOwned(
    useMemo(() => new InstancedMesh(model, material, MOST_IN_SIGHT), [model, material]),
  );
  const placedFrom = useRef(Infinity);
  useLayoutEffect(() => {
    placedFrom.current = Infinity;
  }, [mesh, places]);
  useFrame(({ camera: { position } }) => {
    if (Math.abs(position.x - placedFrom.current) < SLACK) return;
    placedFrom.current = position.x;
    placeCopies(
      mesh,
      places.filter((x) => Math.abs(x - position.x) < SIGHT + SLACK),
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
  const shell = useOwned(
    useMemo(
      () =>
        new BoxGeometry(width, height, ROOM.depth).translate(width / 2, height / 2, ROOM.depth / 2),
      [width, height],
    ),
  );
  const hung = useOwned(
    useMemo(() => geometryOf(furnishings(width, entrance, bareWall)), [width, entrance, bareWall]),
  );
  const bay = useMemo(() => geometryOf(windowBay()), []);
  const view = useMemo(() => geometryOf(outlook(room.light)), [room.light]);
  const rug = useMemo(() => geometryOf(centrepiece(height)), [height]);
  const lampGlow = useMemo(() => geometryOf(lampHalo()), []);
  const lanternGlow = useMemo(() => geometryOf(lanternHalo(height)), [height]);
  return (
    <>
      <mesh geometry={shell} material={materials.shell} renderOrder={LAST} />
      <mesh geometry={hung} material={materials.model} />
      <Repeated model={bay} material={materials.model} places={windows} />
      <Repeated model={view} material={materials.model} places={windows} />
      <Repeated model={rug} material={materials.model} places={rugs} />
      <Repeated model={lampGlow} material={materials.halo} places={windows} />
      <Repeated model={lanternGlow} material={materials.halo} places={rugs} />
    </>
  );
}
