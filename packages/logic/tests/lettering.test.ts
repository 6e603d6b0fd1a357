import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GLYPH_ATLAS, glyphPixels, GLYPHS, layOutTitle } from '../src/room/lettering';

test('each Turkish letter has a shape of its own', () => {
  const pixels = glyphPixels();
  const letters = [...'cçgğiıoösşuüaâîûCÇGĞIİOÖSŞUÜ'];
  const shapes = letters.map((letter) => {
    const { x, y, width, height } = GLYPHS.get(letter);
    return Array.from({ length: height }, (_, row) => {
      const start = (y + row) * GLYPH_ATLAS.width + x;
      return pixels.subarray(start, start + width).join();
    }).join();
  });
  expect(new Set(shapes).size).toBe(letters.length);
  expect(shapes.every((shape) => shape.includes('255'))).toBe(true);
});

test.each([
  ['Çalıkuşu', ['Çalıkuşu']],
  ['Çalıkuşu'.normalize('NFD'), ['Çalıkuşu']],
  ['Saatleri  Ayarlama\nEnstitüsü', ['Saatleri Ayarlama', 'Enstitüsü']],
  ['Война и мир', ['Война и мир']],
  ['Ḥikāyet', ['Hikāyet']],
  ['雪国 2', ['·· 2']],
])('%s is set as %j', (title, lines) => {
  expect(layOutTitle(title, 90).lines).toEqual(lines);
});

test('any title stays on the thinnest spine', () => {
  const titles = fc.oneof(
    fc.lorem({ maxCount: 30 }),
    fc.string({ unit: 'grapheme', maxLength: 500, size: 'max' }),
  );
  fc.assert(
    fc.property(titles, fc.integer({ min: 74, max: 102 }), (title, length) => {
      const { glyphs, scale } = layOutTitle(title, length);
      for (const { glyph, x, y } of glyphs) {
        expect(Math.abs(x + (glyph.width * scale) / 2)).toBeLessThan(length / 2);
        expect(Math.abs(y + (glyph.height * scale) / 2)).toBeLessThan(13);
      }
    }),
    { seed: 7 },
  );
});
