import { atOnce } from '@rafta/formats/files';
import { straighten, type Pixels, type Quad, type Size } from '@rafta/logic/pictures';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

/** Shows a network one part of a photo, straightened to a size, and gives its output. */
export type Network = (photo: Pixels, part: Quad, size: Size) => Promise<Float32Array>;

/** PP-OCR takes a blue, a green and a red plane, each from -1 to 1. */
function toTensor({ data, width, height }: Pixels): Tensor {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let pixel = 0; pixel < area; pixel++) {
      planes[plane * area + pixel] = data[pixel * 4 + 2 - plane]! / 127.5 - 1;
    }
  }
  return new Tensor(planes, [1, 3, height, width]);
}

export async function openNetwork(model: Uint8Array): Promise<Network> {
  // More threads need a cross-origin isolated page.
  env.wasm.numThreads = 1;
  const session = await InferenceSession.create(model, { logSeverityLevel: 3 });
  return async (photo, part, size) => {
    const outputs = await session.run({ x: toTensor(atOnce(straighten(photo, part, size))) });
    return Object.values(outputs)[0]?.data as Float32Array;
  };
}
