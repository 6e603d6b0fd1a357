import { geometryOf, group, transformed } from '@rafta/mobile/features/room/walk/models/parts';
import { ellipsoid } from '@rafta/mobile/features/room/walk/models/solids';
import { expect, test } from 'vitest';

const flame = ellipsoid('red', [1, 1, 1], [0, 0, 0], { glow: 2 });
const egg = ellipsoid(['black', 'blue'], [1, 2, 0.5], [1, 2, 3], { rotation: [0.3, 1, -2] });
const geometry = geometryOf(
  transformed(group(flame, egg), { position: [0, 0, -4], rotation: [0, 0.7, 0] }),
);

const [{ shape: globe }] = flame;
const points = globe.getAttribute('position');
const near = (values) => Array.from(values, (value) => expect.closeTo(value, 5));

test.each(['position', 'normal'])('each %s is where three’s own steps put it', (name) => {
  const turned = globe.clone().scale(1, 2, 0.5).rotateZ(-2).rotateX(0.3).rotateY(1);
  const expected = [globe.clone(), turned.translate(1, 2, 3)]
    .map((shape) => shape.rotateY(0.7).translate(0, 0, -4))
    .flatMap((shape) => near(shape.getAttribute(name).array));
  expect([...geometry.getAttribute(name).array]).toEqual(expected);
});

test('each piece’s triangles join its own vertices', () => {
  const own = [...globe.index.array];
  expect([...geometry.index.array]).toEqual([...own, ...own.map((at) => at + points.count)]);
});

test('a piece is plain, or shades from its foot to its top however it is turned', () => {
  const plain = Array(points.count).fill([1, 0, 0, 2]);
  const shaded = plain.map((_, vertex) => [0, 0, (points.getY(vertex) + 1) / 2, 0]);
  expect([...geometry.getAttribute('tint').array]).toEqual(near([...plain, ...shaded].flat()));
});
