import { BOOKCASE, booksBetween, ROOM, type FloorPoint, type RoomLayout } from '@rafta/logic/room';
import { useFrame, useThree } from '@react-three/fiber';
import { useMemo, type ReactElement } from 'react';
import { Box3, Group, Mesh, Sphere, Vector3 } from 'three';
import { bindingsOf, timberBetween, titlesOf } from '../models/shelving';
import { MAX_LEGIBLE_DISTANCE } from '../shaders/books';
import { DRAW_DISTANCE } from '../shaders/light';
import type { Materials } from './Materials';
import { spinePhotos } from './spinePhotos';
import { useDisposable } from './useDisposable';

interface Setting {
  layout: RoomLayout;
  materials: Materials;
  redraw: () => void;
}

interface ChunkKind {
  /** In metres: a chunk's length, and how near the camera must come for it to be built. */
  length: number;
  reach: number;
  build: (setting: Setting, from: number, to: number) => Mesh | null;
}

/** Builds only the chunks near the camera, so that a room's length costs nothing. */
class Chunks {
  readonly group = new Group();
  private readonly built = new Map<number, Mesh | null>();

  constructor(private readonly recipe: ChunkKind & Setting) {}

  follow({ x, z }: FloorPoint): void {
    const { layout, length } = this.recipe;
    const reach = Math.sqrt(Math.max(0, this.recipe.reach ** 2 - (z - BOOKCASE.front) ** 2));
    const first = Math.floor(Math.max(0, x - reach) / length);
    const last = Math.floor(Math.min(layout.width, x + reach) / length);
    for (const [index, mesh] of this.built) {
      if (mesh) mesh.visible = index >= first && index <= last;
      // One more is kept at either end, to avoid rebuilding at a boundary.
      if (index >= first - 1 && index <= last + 1) continue;
      mesh?.removeFromParent().geometry.dispose();
      this.built.delete(index);
    }
    for (let index = first; index <= last; index += 1) {
      if (!this.built.has(index)) this.build(index);
    }
  }

  dispose(): void {
    for (const mesh of this.built.values()) mesh?.removeFromParent().geometry.dispose();
    this.built.clear();
  }

  private build(index: number): void {
    const { layout, length, build } = this.recipe;
    const [from, to] = [index * length, (index + 1) * length];
    const mesh = build(this.recipe, from, to);
    this.built.set(index, mesh);
    if (!mesh) return;
    const bounds = new Box3(new Vector3(from, 0, 0), new Vector3(to, layout.height, ROOM.depth));
    mesh.geometry.boundingSphere = bounds.getBoundingSphere(new Sphere());
    this.group.add(mesh);
  }
}

const KINDS = {
  timber: {
    length: DRAW_DISTANCE,
    reach: DRAW_DISTANCE,
    build: ({ layout, materials }, from, to): Mesh =>
      new Mesh(timberBetween(layout, from, to), materials.timber),
  },
  books: {
    length: DRAW_DISTANCE / 2,
    reach: DRAW_DISTANCE,
    build: ({ layout, materials }, from, to): Mesh =>
      new Mesh(bindingsOf(booksBetween(layout, from, to)), materials.books),
  },
  letters: {
    length: MAX_LEGIBLE_DISTANCE / 2,
    reach: MAX_LEGIBLE_DISTANCE,
    build: ({ layout, materials }, from, to): Mesh =>
      new Mesh(titlesOf(booksBetween(layout, from, to)), materials.letters),
  },
  // At most five chunks. Further off, a spine has its picture's main colour.
  photos: {
    length: ROOM.depth / 2,
    reach: ROOM.depth,
    build: ({ layout, materials, redraw }, from, to): Mesh | null =>
      spinePhotos(booksBetween(layout, from, to), materials, redraw),
  },
} satisfies Record<string, ChunkKind>;

interface Props {
  kind: keyof typeof KINDS;
  layout: RoomLayout;
  materials: Materials;
}

export function Shelving({ kind, layout, materials }: Props): ReactElement {
  const redraw = useThree((state) => state.invalidate);
  const chunks = useDisposable(
    useMemo(
      () => new Chunks({ ...KINDS[kind], layout, materials, redraw }),
      [kind, layout, materials, redraw],
    ),
  );
  useFrame(({ camera }) => chunks.follow(camera.position));
  return <primitive object={chunks.group} />;
}
