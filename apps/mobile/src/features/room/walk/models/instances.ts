import { sum } from 'es-toolkit';
import {
  BoxGeometry,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  type BufferGeometry,
} from 'three';

/** From the origin to (1, 1, 1). */
export const unitBox = (): BufferGeometry => new BoxGeometry().translate(0.5, 0.5, 0.5);

/** Many copies of a shape in one draw call. `values` holds each copy's attributes, in order. */
export function instances(
  shape: BufferGeometry,
  sizes: Record<string, number>,
  values: number[],
): BufferGeometry {
  const stride = sum(Object.values(sizes));
  const buffer = new InstancedInterleavedBuffer(new Float32Array(values), stride);
  const geometry = new InstancedBufferGeometry().setIndex(shape.index);
  for (const [name, attribute] of Object.entries(shape.attributes))
    geometry.setAttribute(name, attribute);
  let offset = 0;
  for (const [name, size] of Object.entries(sizes)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
  geometry.instanceCount = values.length / stride;
  return geometry;
}
