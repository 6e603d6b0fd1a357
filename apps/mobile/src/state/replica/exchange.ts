import type { Change, ReplyOf } from '@rafta/types';
import { FIRST_CURSOR, type pullRecords, type pushChanges } from '@rafta/types/endpoints/sync';
import type { Replica } from './Replica';

export interface SyncTransport {
  push(changes: Change[], cursor: string): Promise<ReplyOf<typeof pushChanges>>;
  pull(cursor: string): Promise<ReplyOf<typeof pullRecords>>;
}

/** Sends the whole queue, then pulls, until neither side has anything new. Run one at a time. */
export async function exchange(replica: Replica, transport: SyncTransport): Promise<void> {
  // Without a cursor, nothing tells whether the server was restored since it acknowledged.
  if (replica.cursor === FIRST_CURSOR) replica.queue.forgetAcknowledgements();
  for (let upToDate = false; ;) {
    await replica.idle();
    const changes = replica.queue.nextPush();
    if (changes.length > 0) {
      const { results, reset } = await transport.push(changes, replica.cursor);
      await (reset ? replica.startOver() : replica.updateQueue((queue) => queue.settle(results)));
      upToDate = false;
    } else if (upToDate) {
      return;
    } else {
      const { records, cursor, more, reset } = await transport.pull(replica.cursor);
      await (reset ? replica.startOver() : replica.receive(records, cursor, !more));
      upToDate = !more && !reset;
    }
  }
}
