import { HttpError } from './HttpError';
import { refuseCrowdedJson } from './jsonBounds';

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Stops reading at the first byte past `maxBytes`, whatever the headers promised. */
export async function readBytes(request: Request, maxBytes: number): Promise<Buffer> {
  const tooLarge = (): HttpError =>
    new HttpError('too_large', `The body may hold at most ${maxBytes} bytes.`);
  if (Number(request.headers.get('content-length')) > maxBytes) throw tooLarge();

  const chunks: Uint8Array[] = [];
  let size = 0;
  // Cancelling would close the connection before the refusal is sent.
  for await (const chunk of request.body?.values({ preventCancel: true }) ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function readJson(request: Request, maxBytes: number): Promise<unknown> {
  try {
    const bytes = await readBytes(request, maxBytes);
    refuseCrowdedJson(bytes);
    return JSON.parse(utf8.decode(bytes));
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError('invalid_request', 'The body must be JSON in UTF-8.');
  }
}

/** Lets the rest of a refused body arrive, as many clients read no reply until they have sent it. */
export function discardBody(request: Request): void {
  request.body?.pipeTo(new WritableStream()).catch(() => undefined);
}
