import type { EntityOf, MemoryStore, RowTypes } from '../records/MemoryStore';
import type { Change, RecordRef } from '../records/types';
import type { PulledPage, Replica } from './Replica';
import type { ChangeResult } from './WriteQueue';

export interface PullOptions {
  /** About the most characters of JSON that the page may hold. */
  size: number;
  /** Asks for every record again, from the first. */
  restart?: 'true';
  /** Says that the device still has changes to send. */
  waiting?: 'true';
}

export interface SyncTransport<E extends string> {
  /**
   * `deleted` lists the deleted records that the changes name, which the server may have forgotten.
   * With `reset`, nothing was applied, and a pull says why.
   */
  push(
    changes: Change<E>[],
    cursor: string,
    deleted: RecordRef<E>[],
  ): Promise<{ results: ChangeResult[]; cursor?: string; reset?: true }>;
  pull(cursor: string, options: PullOptions): Promise<PulledPage<E>>;
}

/** Something other than the server answered, such as a proxy. */
export class ForeignReplyError extends Error {}

/** Resolves to true if a batch was taken, and to false if it is time to pull. */
async function pushBatch<Rows extends RowTypes, Library extends MemoryStore<Rows>>(
  replica: Replica<Rows, Library>,
  transport: SyncTransport<EntityOf<Rows>>,
): Promise<boolean> {
  const { changes, deleted, isFull } = replica.nextPush();
  const { results, cursor, reset } = await replica.pushSize.measure(
    () => transport.push(changes, replica.cursor, deleted),
    () => isFull,
  );
  if (reset) return false;
  if (changes.some(({ id }, index) => results[index]?.id !== id)) throw new ForeignReplyError();
  await replica.acknowledge(results, cursor ?? replica.cursor);
  return true;
}

/** Resolves to true after the last page. */
async function pullPage<Rows extends RowTypes, Library extends MemoryStore<Rows>>(
  replica: Replica<Rows, Library>,
  transport: SyncTransport<EntityOf<Rows>>,
): Promise<boolean> {
  const options: PullOptions = {
    size: replica.pullSize.characters,
    ...(replica.mustRestartPull && { restart: 'true' }),
    ...(replica.isReplacing && { waiting: 'true' }),
  };
  const page = await replica.pullSize.measure(
    () => transport.pull(replica.cursor, options),
    ({ more }) => more,
  );
  if (!page.records.every((record) => record?.fields && record.stamps)) {
    throw new ForeignReplyError();
  }
  await replica.receive(page);
  return !page.more;
}

/**
 * Sends the whole queue, then pulls, until neither side has anything new. A device whose cursor no
 * longer holds pulls first, to learn what became of its records. Run one at a time.
 */
export async function synchronize<Rows extends RowTypes, Library extends MemoryStore<Rows>>(
  replica: Replica<Rows, Library>,
  transport: SyncTransport<EntityOf<Rows>>,
): Promise<void> {
  // Any page may turn out to be damaged, which changes what to ask for.
  await replica.loadRest();
  for (let upToDate = false; ;) {
    await replica.idle();
    const mayPush = replica.queue.hasUnsent && !replica.isReplacing;
    if (upToDate && !mayPush) return;
    const pushed = mayPush && (await pushBatch(replica, transport));
    upToDate = !pushed && (await pullPage(replica, transport));
  }
}
