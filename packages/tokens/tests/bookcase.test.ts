import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inkOn, lockedBinding, woods } from '../src';

test('a title is readable on a spine of any colour', () => {
  const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const property = fc.property(color, (cloth) => colord(inkOn(cloth)).contrast(cloth) >= 4.5);
  fc.assert(property, { seed: 2027, numRuns: 2000 });
  expect(colord(lockedBinding.ink).contrast(lockedBinding.color)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(woods))('writing is readable on %s wood', (_, { ink, frame, back }) => {
  expect(colord(ink).contrast(frame)).toBeGreaterThanOrEqual(4.5);
  expect(colord(ink).contrast(back)).toBeGreaterThanOrEqual(4.5);
});
