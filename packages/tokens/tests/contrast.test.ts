import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { describe, expect, test } from 'vitest';
import { ACCENT_NAMES, coverColors, pageTones, SCHEME_NAMES, schemes, tonesFor } from '../src';

extend([a11y]);

function over(top: string, ground: string) {
  const front = colord(top).toRgb();
  const back = colord(ground).toRgb();
  const blend = (channel: 'r' | 'g' | 'b') =>
    front[channel] * front.a + back[channel] * (1 - front.a);
  return colord({ r: blend('r'), g: blend('g'), b: blend('b') }).toHex();
}

function expectReadable(name: string, text: string, ground: string, least = 4.5) {
  expect
    .soft(colord(text).contrast(ground), `${name}: ${text} on ${ground}`)
    .toBeGreaterThanOrEqual(least);
}

describe.each(SCHEME_NAMES)('the %s scheme', (scheme) => {
  const colors = schemes[scheme];
  const surfaces = [colors.background, colors.card, colors.muted];

  test.each(ACCENT_NAMES)(
    'keeps text readable on every surface, tint and fill with %s',
    (accent) => {
      for (const [name, tone] of Object.entries(tonesFor(scheme, accent))) {
        expectReadable(`${name} fill`, tone.onSolid, tone.solid);
        for (const ground of surfaces.flatMap((surface) => [surface, over(tone.tint, surface)])) {
          for (const text of [tone.text, colors.text, colors.textMuted])
            expectReadable(name, text, ground);
        }
      }
    },
  );

  test('outlines an empty control at 3:1', () => {
    for (const surface of surfaces) expectReadable('outline', colors.outline, surface, 3);
  });

  test('keeps text readable on the scrim over a white picture', () => {
    expectReadable('scrim', colors.onScrim, over(colors.scrim, schemes.light.background));
  });
});

test('a drawn cover is readable at every hue', () => {
  for (let hue = 0; hue < 360; hue += 1) {
    const { top, bottom, title, byline } = coverColors(hue);
    for (const ground of [top, bottom]) {
      expectReadable('title', title, ground);
      expectReadable('byline', byline, ground);
    }
  }
});

test.each(Object.entries(pageTones))('the %s page is readable', (name, { page, ink, inkMuted }) => {
  expectReadable(name, ink, page);
  expectReadable(name, inkMuted, page);
});
