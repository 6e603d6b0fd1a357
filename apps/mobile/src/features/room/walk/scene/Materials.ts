import { GLYPH_ATLAS, glyphPixels } from '@rafta/logic/room/lettering';
import { ROOM, type RoomLayout, type Walker } from '@rafta/logic/room';
import { range } from 'es-toolkit';
import {
  AdditiveBlending,
  BackSide,
  Color,
  DataTexture,
  DoubleSide,
  LinearFilter,
  LinearMipmapLinearFilter,
  RedFormat,
  ShaderMaterial,
  Uniform,
  Vector3,
  Vector4,
} from 'three';
import type { FurnishedRoom } from '../../useRoom';
import { BOOKS, LETTERS, PHOTOS } from '../shaders/books';
import { MAX_SHADOWS } from '../shaders/light';
import { HALO, MODEL, SHELL, TIMBER } from '../shaders/surfaces';

const OFFSCREEN = -100;
const TRANSLUCENT = { transparent: true, depthWrite: false };

function glyphTexture(): DataTexture {
  const texture = new DataTexture(glyphPixels(), GLYPH_ATLAS.width, GLYPH_ATLAS.height, RedFormat);
  texture.generateMipmaps = true;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** The materials that draw the whole room. They share one set of uniforms. */
export class Materials {
  private readonly uniforms = {
    ambient: new Uniform(new Color()),
    beam: new Uniform(new Color()),
    brightness: new Uniform(0),
    room: new Uniform(new Vector3()),
    rugSpacing: new Uniform(1),
    windows: new Uniform(new Vector4()),
    fire: new Uniform(new Vector4()),
    footprints: new Uniform(range(MAX_SHADOWS).map(() => new Vector4())),
    pulled: new Uniform(new Vector3()),
    time: new Uniform(0),
    sheet: new Uniform(glyphTexture()),
  };

  readonly shell = new ShaderMaterial({ ...SHELL, uniforms: this.uniforms, side: BackSide });
  readonly model = new ShaderMaterial({ ...MODEL, uniforms: this.uniforms, side: DoubleSide });
  readonly halo = new ShaderMaterial({
    ...HALO,
    uniforms: this.uniforms,
    ...TRANSLUCENT,
    blending: AdditiveBlending,
  });
  readonly timber = new ShaderMaterial({ ...TIMBER, uniforms: this.uniforms });
  readonly books = new ShaderMaterial({ ...BOOKS, uniforms: this.uniforms });
  readonly letters = new ShaderMaterial({ ...LETTERS, uniforms: this.uniforms, ...TRANSLUCENT });

  /** Each stretch of the room has a texture of its own. The caller disposes of both. */
  photos(sheet: DataTexture): ShaderMaterial {
    return new ShaderMaterial({
      ...PHOTOS,
      uniforms: { ...this.uniforms, sheet: new Uniform(sheet) },
    });
  }

  light({ layout, objects, light }: FurnishedRoom): void {
    const { ambient, beam, brightness, room, rugSpacing, fire, footprints } = this.uniforms;
    ambient.value.set(light.ambient);
    beam.value.set(light.beam);
    brightness.value = light.brightness;
    room.value.set(layout.width, layout.height, ROOM.depth);
    rugSpacing.value = layout.width / layout.rugs.length;
    const hearth = objects.find(({ type }) => type === 'fireplace');
    if (hearth) fire.value.set(hearth.x, 0.4, hearth.z + 0.5, 1.3 - 0.6 * light.brightness);
    else fire.value.set(OFFSCREEN, 0, 0, 0);
    footprints.value.forEach((footprint, index) => {
      const object = objects[index];
      if (object)
        footprint.set(
          object.x,
          object.z + 0.05,
          object.dimensions.width / 2,
          object.dimensions.depth / 2,
        );
      else footprint.set(OFFSCREEN, 0, 0, 0);
    });
  }

  follow({ pose, book, pull }: Walker, layout: RoomLayout, flickerSeconds: number): void {
    const { pulled, time, windows } = this.uniforms;
    pulled.value.set(book?.x ?? OFFSCREEN, book?.y ?? OFFSCREEN, pull);
    time.value += flickerSeconds;
    // Two windows to either side light the room. Any others are lost in the haze.
    const last = layout.windows.filter((x) => x < pose.x).length - 1;
    windows.value.fromArray([-1, 0, 1, 2].map((nth) => layout.windows[last + nth] ?? OFFSCREEN));
  }

  dispose(): void {
    this.uniforms.sheet.value.dispose();
    for (const material of [
      this.shell,
      this.model,
      this.halo,
      this.timber,
      this.books,
      this.letters,
    ])
      material.dispose();
  }
}
