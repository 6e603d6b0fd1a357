import { HttpError } from './HttpError';
import { currentScope } from './scope';

// More than any valid request can hold.
const MAX_JSON_VALUES = 500_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, OPEN_OBJECT] = Buffer.from('"\\,[{');

/** Millions of tiny values take thirty times their bytes once parsed, so they are counted first. */
export function limitJsonValues(bytes: Uint8Array): void {
  let [values, inText] = [0, false];
  for (let at = 0; at < bytes.length && values <= MAX_JSON_VALUES; at++) {
    const byte = bytes[at];
    if (byte === BACKSLASH) at++;
    else if (byte === QUOTE) inText = !inText;
    else if (!inText && (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT)) values++;
  }
  if (values > MAX_JSON_VALUES) {
    throw new HttpError('invalid_request', 'The body holds too many values.');
  }
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Stops reading at the first chunk past `maxBytes`, whatever the headers promised. */
export async function readLimited(
  body: AsyncIterable<Uint8Array> | null | undefined,
  maxBytes: number,
  tooLarge: () => HttpError,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function readBytes(request: Request, maxBytes: number): Promise<Buffer> {
  const tooLarge = (): HttpError =>
    new HttpError('too_large', `The body may hold at most ${maxBytes} bytes.`);
  if (Number(request.headers.get('content-length')) > maxBytes) throw tooLarge();

  // Destroying it would close the connection before the refusal is sent.
  const chunks = currentScope().incoming.iterator({ destroyOnReturn: false });
  return readLimited(chunks, maxBytes, tooLarge);
}

export async function readJson(request: Request, maxBytes: number): Promise<unknown> {
  try {
    const bytes = await readBytes(request, maxBytes);
    limitJsonValues(bytes);
    return JSON.parse(utf8.decode(bytes));
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError('invalid_request', 'The body must be JSON in UTF-8.');
  }
}

/** Lets the rest of a refused body arrive, as many clients read no reply until they have sent it. */
export function discardBody(): void {
  currentScope().incoming.resume();
}
