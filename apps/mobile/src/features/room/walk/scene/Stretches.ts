import { BOOKCASE, ROOM, type FloorPoint, type RoomLayout } from '@rafta/logic/room';
import { Box3, Group, Mesh, Sphere, Vector3, type BufferGeometry, type Material } from 'three';

interface Recipe {
  layout: RoomLayout;
  /** In metres: how long a stretch is, and how near the walker it must come to be built. */
  length: number;
  reach: number;
  material: Material;
  build: (layout: RoomLayout, from: number, to: number) => BufferGeometry;
}

/** Keeps only the stretches of a room that are near the walker, so a room's length costs nothing. */
export class Stretches {
  readonly group = new Group();
  private readonly built = new Map<number, Mesh>();

  constructor(private readonly recipe: Recipe) {}

  follow({ x, z }: FloorPoint): void {
    const { layout, length } = this.recipe;
    const reach = Math.sqrt(Math.max(0, this.recipe.reach ** 2 - (z - BOOKCASE.front) ** 2));
    const first = Math.floor(Math.max(0, x - reach) / length);
    const last = Math.floor(Math.min(layout.width, x + reach) / length);
    for (const [index, mesh] of this.built) {
      mesh.visible = index >= first && index <= last;
      // One more is kept at either end, for a walker who lingers on a boundary.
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
