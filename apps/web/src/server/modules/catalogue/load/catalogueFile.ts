import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { ReadableStream, TextDecoderStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import split from 'split2';

const MAX_RECORD_LENGTH = 8 * 1024 * 1024;
const BYTES_PER_CHUNK = 64 * 1024;

export type FileFormat = 'csv' | 'marcXml' | 'binaryMarc' | 'dump';

/** A file's bytes, unpacked if its name ends in .gz. `onRead` counts bytes as they are on disk. */
export async function* bytesOf(
  path: string,
  onRead: (bytes: number) => void = noop,
): AsyncGenerator<Buffer> {
  const file = createReadStream(path);
  const content: Readable = /\.gz$/i.test(path)
    ? pipeline(file, createGunzip({ chunkSize: BYTES_PER_CHUNK }), noop)
    : file;
  let counted = 0;
  try {
    for await (const chunk of content) {
      onRead(file.bytesRead - counted);
      counted = file.bytesRead;
      yield chunk as Buffer;
    }
  } catch (cause) {
    if (!(cause as NodeJS.ErrnoException).code?.startsWith('Z_')) throw cause;
    throw new Error(`${path} is not a whole gzip file. Its download may have been cut short.`, {
      cause,
    });
  }
}

export async function formatOf(path: string): Promise<FileFormat> {
  for await (const chunk of bytesOf(path)) {
    const start = chunk.toString().trimStart();
    if (/^\/type\/\w+\t\//m.test(start)) return 'dump';
    if (/^\d{5}/.test(start) && start.includes('\x1e')) return 'binaryMarc';
    if (start.startsWith('<')) return 'marcXml';
    break;
  }
  return /xml(\.gz)?$/i.test(path) ? 'marcXml' : 'csv';
}

/** Unless `fatal`, bytes that are not in the encoding become U+FFFD. */
export async function* decoded(
  bytes: AsyncIterable<Buffer>,
  encoding = 'utf-8',
  fatal = true,
): AsyncGenerator<string> {
  const decoder = new TextDecoderStream(encoding, { fatal });
  try {
    yield* ReadableStream.from(bytes).pipeThrough(decoder);
  } catch (cause) {
    if (!(cause instanceof TypeError)) throw cause;
    throw new Error(
      `The file is not ${encoding} text. Save it as UTF-8, or name its encoding, such as windows-1254.`,
      { cause },
    );
  }
}

export const splitAt = (text: AsyncIterable<string>, terminator: string): AsyncIterable<string> =>
  pipeline(text, split(terminator, { maxLength: MAX_RECORD_LENGTH }), noop);
