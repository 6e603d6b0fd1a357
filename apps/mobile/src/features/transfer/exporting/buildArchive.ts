import { ArchiveWriter } from '@rafta/formats/archive';
import type { Library } from '@rafta/logic/sync';
import {
  PICTURED_ENTITIES,
  spineKeyOf,
  type Book,
  type Row,
  type WritableEntity,
} from '@rafta/types';
import { coverIdOf, getCover } from '@rafta/types/endpoints/media';
import { chunk } from 'es-toolkit';
import { call } from '@/api/client';
import { readBytes } from '@/device/files';
import { errorCode } from '@/i18n/errors';
import { useWaitingCovers } from '@/entities/cover/waitingCovers';
import { createYielder } from '@/lib/scheduler';

const COVERS_PER_BATCH = 6;

type Pictured = Pick<Book, 'id' | 'coverUrl'>;

/** A cover that is still queued for upload is newer than the server's. */
function readCover({ id, coverUrl }: Pictured, signal: AbortSignal): Promise<Uint8Array> {
  const waiting = useWaitingCovers.getState()[id];
  if (waiting) return readBytes(waiting.uri);
  return call(getCover, { params: { id: coverIdOf(coverUrl) ?? '' } }, { signal });
}

/** Records need no network. A cover that cannot be fetched is left out and counted. */
export async function buildArchive(
  library: Library,
  signal: AbortSignal,
  onCovers: (done: number, total: number) => void,
): Promise<{ bytes: Uint8Array; missingCovers: number }> {
  const writer = new ArchiveWriter();
  const records = await writer.addRecords(library, new Date().toISOString(), createYielder(signal));
  const rowsOf = <E extends WritableEntity>(entity: E): Row<E>[] =>
    (records.get(entity) ?? []) as Row<E>[];
  const waiting = useWaitingCovers.getState();
  const spines = rowsOf('book')
    .filter(({ spineShape }) => spineShape)
    .map(({ id, spineUrl }) => ({ id: spineKeyOf(id), coverUrl: spineUrl }));
  const covered = PICTURED_ENTITIES.flatMap((entity): readonly Pictured[] => rowsOf(entity))
    .concat(spines)
    .filter(({ id, coverUrl }) => waiting[id] ?? coverIdOf(coverUrl));

  let added = 0;
  for (const books of chunk(covered, COVERS_PER_BATCH)) {
    onCovers(added, covered.length);
    const results = await Promise.allSettled(
      books.map(async (book) => {
        if (await writer.addCover(book.id, await readCover(book, signal))) added += 1;
      }),
    );
    const isOffline = results.every(
      (result) => result.status === 'rejected' && errorCode(result.reason) === 'offline',
    );
    if (isOffline || signal.aborted) break;
  }
  return { bytes: await writer.finish(), missingCovers: covered.length - added };
}
