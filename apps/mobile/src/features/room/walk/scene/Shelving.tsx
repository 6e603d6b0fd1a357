import { BOOKCASE, booksBetween, ROOM, type FloorPoint, type RoomLayout } from '@rafta/logic/room';
import { useFrame } from '@react-three/fiber';
import { flow } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { Box3, Group, Mesh, Sphere, Vector3, type BufferGeometry, type Material } from 'three';
import { bindingsOf, timberBetween, titlesOf } from '../models/shelving';
import { MAX_LEGIBLE_DISTANCE } from '../shaders/books';
import { DRAW_DISTANCE } from '../shaders/light';
import type { Materials } from './Materials';
import { useDisposable } from './useDisposable';

interface ChunkOptions {
  layout: RoomLayout;
  /** In metres: a chunk's length, and how near the camera must come for it to be built. */
  length: number;
  reach: number;
  material: Material;
  build: (layout: RoomLayout, from: number, to: number) => BufferGeometry;
}

/** Builds only the chunks near the camera, so that a room's length costs nothing. */
class Chunks {
  readonly group = new Group();
  private readonly built = new Map<number, Mesh>();

  constructor(private readonly recipe: ChunkOptions) {}

  follow({ x, z }: FloorPoint): void {
    const { layout, length } = this.recipe;
    const reach = Math.sqrt(Math.max(0, this.recipe.reach ** 2 - (z - BOOKCASE.front) ** 2));
    const first = Math.floor(Math.max(0, x - reach) / length);
    const last = Math.floor(Math.min(layout.width, x + reach) / length);
    for (const [index, mesh] of this.built) {
      mesh.visible = index >= first && index <= last;
      // One more is kept at either end, to avoid rebuilding at a boundary.
      if (index >= first - 1 && index <= last + 1) continue;
      mesh.removeFromParent().geometry.dispose();
      this.built.delete(index);
    }
    for (let index = first; index <= last; index += 1) {
      if (!this.built.has(index)) this.build(index);
    }
  }

  dispose(): void {
    for (const mesh of this.built.values()) mesh.removeFromParent().geometry.dispose();
    this.built.clear();
  }

  private build(index: number): void {
    const { layout, length, material, build } = this.recipe;
    const [from, to] = [index * length, (index + 1) * length];
    const mesh = new Mesh(build(layout, from, to), material);
    const bounds = new Box3(new Vector3(from, 0, 0), new Vector3(to, layout.height, ROOM.depth));
    mesh.geometry.boundingSphere = bounds.getBoundingSphere(new Sphere());
    this.built.set(index, mesh);
    this.group.add(mesh);
  }
}

const KINDS = {
  timber: { length: DRAW_DISTANCE, reach: DRAW_DISTANCE, build: timberBetween },
  books: { length: DRAW_DISTANCE / 2, reach: DRAW_DISTANCE, build: flow(booksBetween, bindingsOf) },
  letters: {
    length: MAX_LEGIBLE_DISTANCE / 2,
    reach: MAX_LEGIBLE_DISTANCE,
    build: flow(booksBetween, titlesOf),
  },
};

interface Props {
  kind: keyof typeof KINDS;
  layout: RoomLayout;
  materials: Materials;
}

export function Shelving({ kind, layout, materials }: Props): ReactElement {
  const chunks = useDisposable(
    useMemo(
      () => new Chunks({ ...KINDS[kind], layout, material: materials[kind] }),
      [kind, layout, materials],
    ),
  );
  useFrame(({ camera }) => chunks.follow(camera.position));
  return <primitive object={chunks.group} />;
}
