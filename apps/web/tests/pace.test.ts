import { expect, it } from 'vitest';
import { Pace } from '../src/server/platform/jobs/Pace';

/** The size that steps settle at, where each item takes this long. */
function settledSize(pace, itemMs, isContended) {
  for (let step = 0; step < 20; step++) pace.record(pace.size(50) * itemMs, isContended);
  return pace.size(50);
}

it('shortens steps only while others wait for them, and only as far as the machine needs', () => {
  const pace = new Pace();
  expect(settledSize(pace, 0.5, false)).toBe(50);
  expect(settledSize(pace, 0.1, true)).toBe(50);
  expect(settledSize(pace, 0.5, true)).toBe(24);
  expect(settledSize(pace, 100, true)).toBe(15);
  expect(settledSize(pace, 100, false)).toBe(50);
});
