import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { ReadableStream, TextDecoderStream } from 'node:stream/web';
import type { Database } from '../../../platform/db/database';
import type { Listing } from '../listing';
import { storeEditions } from '../own/storeEditions';
import { csvRecords } from './csvRecords';
import { marcRecords } from './marcRecords';

const EDITIONS_PER_BATCH = 1000;
const MAX_WARNINGS = 100;

export interface LoadProgress {
  bytesRead: number;
  totalBytes: number;
  /** Records that were stored. Those that describe the same edition become one. */
  loaded: number;
  /** Records that have no title, or are not books. */
  skipped: number;
  /** The first hundred. `record` is a CSV's row or a MARC record's place, from 1. */
  warnings: { record: number; message: string }[];
}

async function* decoded(bytes: AsyncIterable<Buffer>, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoderStream(encoding, { fatal: true });
  try {
    yield* ReadableStream.from(bytes).pipeThrough(decoder);
  } catch (cause) {
    if (!(cause instanceof TypeError)) throw cause;
    throw new Error(
      `The file is not ${encoding} text. Save it as UTF-8 CSV, or name its encoding, such as windows-1254.`,
      { cause },
    );
  }
}

/**
 * Streams a file into Rafta's own catalogue: MARCXML if its name ends in "xml", and otherwise CSV.
 * What was stored before a failure stays, and loading a file again doubles nothing.
 */
export async function loadCatalogue(
  db: Database,
  file: string,
  onProgress: (progress: LoadProgress) => void,
  { encoding = 'utf-8' }: { encoding?: string } = {},
): Promise<LoadProgress> {
  const progress: LoadProgress = {
    bytesRead: 0,
    totalBytes: (await stat(file)).size,
    loaded: 0,
    skipped: 0,
    warnings: [],
  };
  const bytes = createReadStream(file);
  const batch: Listing[] = [];

  async function store(): Promise<void> {
    await storeEditions(db, 'operator', batch);
    progress.loaded += batch.splice(0).length;
    progress.bytesRead = bytes.bytesRead;
    onProgress({ ...progress });
  }

  const read = /xml$/i.test(file) ? marcRecords : csvRecords;
  try {
    for await (const { record, listing, problems } of read(decoded(bytes, encoding))) {
      for (const message of problems) {
        if (progress.warnings.length < MAX_WARNINGS) progress.warnings.push({ record, message });
      }
      if (!listing) progress.skipped += 1;
      else if (batch.push(listing) === EDITIONS_PER_BATCH) await store();
    }
  } finally {
    bytes.destroy();
  }
  await store();
  if (progress.loaded > 0) return progress;
  const [first] = progress.warnings;
  throw new Error(
    `The file holds no books.${first ? ` Row ${first.record}: ${first.message}` : ''}`,
  );
}
