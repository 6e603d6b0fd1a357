import { GLYPH_ATLAS, layOutTitle } from '@rafta/logic/room/lettering';
import type { PlacedBook } from '@rafta/logic/room';
import { bookcaseSize } from '@rafta/tokens';
import { Color, PlaneGeometry, type BufferGeometry } from 'three';
import { titleStroke, TRIM_LINES } from '../../art/spines';
import { instances, unitBox } from './instances';

export function bindingsOf(books: readonly PlacedBook[]): BufferGeometry {
  const values: number[] = [];
  for (const book of books) {
    const { x, y, width, height, look } = book;
    const cloth = new Color(look.color);
    const ink = new Color(look.ink);
    values.push(x, y, width, height, cloth.r, cloth.g, cloth.b);
    values.push(ink.r, ink.g, ink.b, titleStroke(book), ...TRIM_LINES[look.trim]);
  }
  return instances(unitBox(), { spine: 4, binding: 3, ink: 4, trim: 4 }, values);
}

export function titlesOf(books: readonly PlacedBook[]): BufferGeometry {
  const values: number[] = [];
  const { width: across, height: down } = GLYPH_ATLAS;
  for (const { book, look, x, y, width, height } of books) {
    const { scale, glyphs } = layOutTitle(book.title, look.height - 2 * bookcaseSize.spineEnd);
    const ink = new Color(look.ink);
    for (const { glyph, x: left, y: top } of glyphs) {
      values.push(x, y, width, height, ink.r, ink.g, ink.b);
      values.push(left, top, glyph.width * scale, glyph.height * scale);
      values.push(glyph.x / across, glyph.y / down, glyph.width / across, glyph.height / down);
    }
  }
  return instances(new PlaneGeometry(), { spine: 4, ink: 3, box: 4, cell: 4 }, values);
}
