import type { EntityOf, MemoryStore, RowTypes } from '../records/MemoryStore';
import type { Change, SyncedRecord } from '../records/types';
import type { Replica } from './Replica';
import type { ChangeResult } from './WriteQueue';

/** `reset` says that the server's data has gone back to before the cursor. */
export interface SyncTransport<E extends string> {
  push(changes: Change<E>[], cursor: string): Promise<{ results: ChangeResult[]; reset?: true }>;
  pull(
    cursor: string,
  ): Promise<{ records: SyncedRecord<E>[]; cursor: string; more: boolean; reset?: true }>;
}

/** Sends the whole queue, then pulls, until neither side has anything new. Run one at a time. */
export async function synchronize<Rows extends RowTypes, Library extends MemoryStore<Rows>>(
  replica: Replica<Rows, Library>,
  transport: SyncTransport<EntityOf<Rows>>,
): Promise<void> {
  // The first cursor cannot reveal a restored server, so acknowledged changes are sent again.
  if (replica.isAtFirstCursor) replica.queue.forgetAcknowledgements();
  for (let upToDate = false; ;) {
    await replica.idle();
    const changes = replica.queue.nextPush();
    if (changes.length > 0) {
      const { results, reset } = await transport.push(changes, replica.cursor);
      await (reset
        ? replica.requeueAll()
        : replica.updateQueue((queue) => queue.recordResults(results)));
      upToDate = false;
    } else if (upToDate) {
      return;
    } else {
      const { records, cursor, more, reset } = await transport.pull(replica.cursor);
      await (reset ? replica.requeueAll() : replica.receive(records, cursor, !more));
      upToDate = !more && !reset;
    }
  }
}
